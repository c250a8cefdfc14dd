import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getErrorMessage, isUnreachable } from '@/api/errors';
import type { ImportOptions } from '@/api/schema';
import { Button, EmptyState, ErrorState, Screen, Skeleton, SkeletonList } from '@/components/ui';
import { type ImportSource, useImportPreview, useImportStudents } from '@/hooks/useImport';

import { ImportColumnsStep } from './ImportColumnsStep';
import { ImportGroupsStep } from './ImportGroupsStep';
import { ImportResult } from './ImportResult';
import { ImportReviewStep } from './ImportReviewStep';
import type { ImportStepProps } from './types';

interface ImportStepsProps {
  source: ImportSource;
  onPickFile: () => void;
  onDiscardFile: () => void;
}

type Step = 'columns' | 'groups' | 'review';

/** Takes one file from its columns to the result. Going back returns to the previous step. */
export function ImportSteps({ source, onPickFile, onDiscardFile }: ImportStepsProps): ReactElement {
  const [step, setStep] = useState<Step>('columns');
  const [options, setOptions] = useState<ImportOptions>({});
  const importing = useImportStudents(source);
  const query = useImportPreview(source, options, !importing.isPending && !importing.isSuccess);
  const preview = query.data;

  const hasGroupStep =
    Boolean(options.groupChoices?.length) ||
    Boolean(preview?.groupMatches.some(({ isResolved }) => !isResolved));
  const steps: Step[] =
    hasGroupStep || step === 'groups' ? ['columns', 'groups', 'review'] : ['columns', 'review'];
  const stepIndex = steps.indexOf(step);

  const goBack = (): void => {
    if (importing.isPending) return;
    const previousStep = steps[stepIndex - 1];
    if (previousStep) setStep(previousStep);
    else onDiscardFile();
  };
  usePreventRemove(!importing.isSuccess, goBack);

  if (importing.data) return <ImportResult totals={importing.data} />;

  const frameProps = { title: 'Import students', eyebrow: source.file.name, onBack: goBack };
  if (query.error && isUnreachable(query.error)) {
    return (
      <Screen {...frameProps}>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  if (query.error) {
    return (
      <Screen {...frameProps} footer={<Button label="Choose another file" onPress={onPickFile} />}>
        <EmptyState
          icon="document-text"
          tone="danger"
          title="This file can't be imported"
          message={getErrorMessage(query.error)}
          secondaryAction={
            options.sheetName
              ? { label: 'Choose another sheet', onPress: () => setOptions({}) }
              : undefined
          }
        />
      </Screen>
    );
  }
  if (!preview) {
    return (
      <Screen {...frameProps}>
        <Skeleton className="h-14" />
        <SkeletonList rowCount={7} />
      </Screen>
    );
  }

  const stepProps: ImportStepProps = {
    preview,
    options,
    isRefreshing: query.isFetching,
    progress: `Step ${stepIndex + 1} of ${steps.length}`,
    onChangeOptions: (change) => setOptions({ ...options, ...change }),
    onBack: goBack,
  };
  const goForward = (): void => setStep(steps[stepIndex + 1] ?? 'review');
  switch (step) {
    case 'columns':
      return <ImportColumnsStep {...stepProps} onContinue={goForward} />;
    case 'groups':
      return <ImportGroupsStep {...stepProps} onContinue={goForward} />;
    case 'review':
      return <ImportReviewStep {...stepProps} importing={importing} onPickFile={onPickFile} />;
  }
}

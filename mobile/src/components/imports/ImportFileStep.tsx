import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import {
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  useToast,
} from '@/components/ui';
import { useImportTemplateShare } from '@/hooks/useImport';

export function ImportFileStep({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const toast = useToast();
  const template = useImportTemplateShare();
  const shareTemplate = (): void =>
    template.mutate(undefined, { onError: (error) => toast.showError(getErrorMessage(error)) });

  return (
    <Screen
      title="Import students"
      offlineMessage="You are offline. Connect to import."
      footer={<Button label="Choose a file" icon="folder-open-outline" onPress={onPickFile} />}
    >
      <EmptyState
        icon="cloud-upload"
        title="Move in from Excel"
        message="Choose an Excel or CSV file of up to 10,000 rows. You check everything before it is saved."
      />
      <SectionHeader title="Columns it can have" />
      <ListCard>
        <ListRow
          leading={<IconTile icon="person-outline" tone="accent" />}
          title="Name and phones"
          subtitle="Only the name is required"
        />
        <ListRow
          leading={<IconTile icon="albums-outline" tone="info" />}
          title="Group and discount"
          subtitle="One row for each group of a student"
        />
        <ListRow
          leading={<IconTile icon="wallet-outline" tone="warning" />}
          title="Opening balance"
          subtitle="What each student owes today"
        />
      </ListCard>
      <Button
        label="Share a template"
        icon="share-outline"
        variant="secondary"
        isLoading={template.isPending}
        onPress={shareTemplate}
      />
    </Screen>
  );
}

import { type ReactElement, useState } from 'react';

import { useToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { importFileTypes, type ImportSource, MAX_IMPORT_FILE_BYTES } from '@/hooks/useImport';
import { createClientId } from '@/services/clientId';

import { ImportFileStep } from './ImportFileStep';
import { ImportSteps } from './ImportSteps';

export function ImportScreen(): ReactElement {
  const { filePicker } = useServices();
  const toast = useToast();
  const [source, setSource] = useState<ImportSource>();

  const pickFile = async (): Promise<void> => {
    const file = await filePicker.pickFile(importFileTypes);
    if (!file) return;
    if ((file.sizeBytes ?? 0) > MAX_IMPORT_FILE_BYTES) {
      toast.showError('This file is larger than 5 MB. Split it into smaller files.');
    } else {
      setSource({ id: createClientId(), file });
    }
  };
  const handlePickFile = (): void => {
    pickFile().catch(() => toast.showError("Couldn't open that file. Try again."));
  };

  if (!source) return <ImportFileStep onPickFile={handlePickFile} />;
  return (
    <ImportSteps
      key={source.id}
      source={source}
      onPickFile={handlePickFile}
      onDiscardFile={() => setSource(undefined)}
    />
  );
}

import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { requireData } from '@/api/client';
import type { ImportOptions, ImportPreview, ImportTotals } from '@/api/schema';
import { useServices } from '@/contexts/ServicesContext';
import { useApiClient } from '@/contexts/SessionContext';
import type { PickedFile } from '@/services/types';

const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Android providers label a CSV file with any of these. The server reads the content. */
export const importFileTypes = [
  workbookType,
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
];

export const MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024;

/** A picked file. `id` tells two picks of one name apart, since the file may have been edited. */
export interface ImportSource {
  id: string;
  file: PickedFile;
}

function buildUpload(
  file: PickedFile,
  options: ImportOptions,
): { body: { file: string }; bodySerializer: () => FormData } {
  const formData = new FormData();
  formData.append('options', JSON.stringify(options));
  file.appendTo(formData, 'file');
  return { body: { file: file.name }, bodySerializer: () => formData };
}

/** Uploads the file again whenever `options` change, because the server keeps no copy. */
export function useImportPreview(
  source: ImportSource,
  options: ImportOptions,
  isEnabled: boolean,
): UseQueryResult<ImportPreview> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['importPreview', source.id, options],
    queryFn: async ({ signal }) =>
      requireData(
        await client.POST('/imports/preview', { ...buildUpload(source.file, options), signal }),
      ),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportStudents(
  source: ImportSource,
): UseMutationResult<ImportTotals, Error, ImportOptions> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async (options) =>
      requireData(await client.POST('/imports', buildUpload(source.file, options))),
  });
}

export function useImportTemplateShare(): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const { sharing } = useServices();
  return useMutation({
    meta: { readOnly: true },
    mutationFn: async () => {
      const content = requireData(
        await client.GET('/imports/template', { parseAs: 'arrayBuffer' }),
      );
      await sharing.shareFile({
        fileName: 'Classtally students.xlsx',
        mimeType: workbookType,
        bytes: new Uint8Array(content),
      });
    },
  });
}

import type { ImportOptions, ImportPreview } from '@/api/schema';

export interface ImportStepProps {
  preview: ImportPreview;
  options: ImportOptions;
  /** `preview` is that of earlier options. */
  isRefreshing: boolean;
  /** "Step 1 of 3". */
  progress: string;
  onChangeOptions: (change: ImportOptions) => void;
  onBack: () => void;
}

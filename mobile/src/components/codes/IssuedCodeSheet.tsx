import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IssuedAccessCode } from '@/api/schema';
import { Banner, Sheet } from '@/components/ui';
import { accessCodeKindLabels, formatAccessCode } from '@/utils/accessCode';

import { CodeCells } from './CodeCells';
import { formatStudentNames } from './codeText';
import { CopyShareButtons } from './CopyShareButtons';
import { useCodeSharing } from './useCodeSharing';

interface IssuedCodeSheetProps {
  issued: IssuedAccessCode | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function IssuedCodeSheet({
  issued,
  ...sheetProps
}: IssuedCodeSheetProps): ReactElement | null {
  const { shareCode } = useCodeSharing();
  if (!issued) return null;
  return (
    <Sheet
      {...sheetProps}
      title={accessCodeKindLabels[issued.kind]}
      subtitle={`For ${formatStudentNames(issued)}`}
    >
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={`Code ${formatAccessCode(issued.code)}`}
        className="py-1"
      >
        <CodeCells code={issued.code} />
      </View>
      <Banner tone="accent" icon="eye-off-outline" message="Shown only once. Share it now." />
      <CopyShareButtons textToCopy={issued.code} onShare={() => shareCode(issued)} />
    </Sheet>
  );
}

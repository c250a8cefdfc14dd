import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { ACCESS_CODE_LENGTH } from '@/utils/accessCode';
import { joinClassNames } from '@/utils/text';

interface CodeCellsProps {
  code: string;
  /** Outlines the cell that receives the next character. */
  hasCursor?: boolean;
  hasError?: boolean;
}

/** A code, one character per cell. It is decorative: its parent has the accessibility label. */
export function CodeCells({ code, hasCursor = false, hasError }: CodeCellsProps): ReactElement {
  const cursorIndex = hasCursor ? Math.min(code.length, ACCESS_CODE_LENGTH - 1) : -1;
  const restingBorder = hasError ? 'border-danger' : 'border-transparent';
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: ACCESS_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className={joinClassNames(
            'h-14 flex-1 items-center justify-center rounded-xl border-[1.5px] bg-surface',
            index === cursorIndex && !hasError ? 'border-accent-text' : restingBorder,
            index === ACCESS_CODE_LENGTH / 2 && 'ml-2.5',
          )}
        >
          <Text variant="heading">{code.charAt(index)}</Text>
        </View>
      ))}
    </View>
  );
}

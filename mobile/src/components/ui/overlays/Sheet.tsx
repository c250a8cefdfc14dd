import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { SheetFrame, type SheetProps } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

/**
 * A bottom sheet that fits its content and stays above the keyboard. The content is rendered at
 * UiProvider, so it reads only the contexts above that.
 */
export function Sheet({
  footer,
  children,
  ...sheetProps
}: SheetProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame {...sheetProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          className="gap-3.5 px-5"
          style={{ paddingBottom: insets.bottom + spacing.screenMargin }}
        >
          <SheetHeader {...sheetProps} />
          {children}
          {footer}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

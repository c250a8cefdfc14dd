import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { radii } from '@/theme/tokens';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

interface SheetFrameProps extends Omit<SheetProps, 'subtitle'> {
  /** Fills most of the screen instead of fitting the content. */
  isTall?: boolean;
  children: ReactNode;
}

const animationConfig = { duration: 220 };
const tallSnapPoints = ['94%'];
/**
 * The least space above a sheet. When the keyboard resizes the container, the library ignores a
 * move to position 0, which would leave the end of a full-height sheet under the keyboard.
 */
const topGap = 8;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function AnimatedSheet({
  isOpen,
  onClose,
  title,
  isTall,
  children,
}: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [maxSheetHeight, setMaxSheetHeight] = useState<number>();
  // The library also reports the end of a close that the owner requested. That must not reach the
  // owner, who may have opened another sheet with the same state by then.
  const dismissRef = useRef<() => void>(undefined);

  useEffect(() => {
    dismissRef.current = isOpen ? onClose : undefined;
  });

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        aria-hidden={!isOpen}
        className="flex-1"
        onLayout={(event) =>
          setMaxSheetHeight(event.nativeEvent.layout.height - insets.top - topGap)
        }
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          snapPoints={isTall ? tallSnapPoints : undefined}
          enableDynamicSizing={!isTall}
          enablePanDownToClose
          topInset={insets.top}
          maxDynamicContentSize={maxSheetHeight}
          animationConfigs={animationConfig}
          onClose={() => dismissRef.current?.()}
          backdropComponent={Backdrop}
          backgroundStyle={{
            backgroundColor: colors.background,
            borderRadius: 0,
            borderTopLeftRadius: radii.hero,
            borderTopRightRadius: radii.hero,
            boxShadow: `0 -1px 0 ${colors.border}`,
          }}
          handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
        >
          {children}
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Mounts a bottom sheet above the navigator while it is open or sliding out. */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
  const { isOpen } = props;
  const [presentation, setPresentation] = useState({ isOpen, isMounted: isOpen, key: 0 });
  if (presentation.isOpen !== isOpen) {
    // A new key makes a sheet that is reopened while it slides out start again.
    setPresentation({ isOpen, isMounted: true, key: presentation.key + Number(isOpen) });
  }

  const isClosing = presentation.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(
      () => setPresentation((current) => ({ ...current, isMounted: false })),
      animationConfig.duration,
    );
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!presentation.isMounted) return null;
  return (
    <Portal>
      <AnimatedSheet key={presentation.key} {...props} />
    </Portal>
  );
}

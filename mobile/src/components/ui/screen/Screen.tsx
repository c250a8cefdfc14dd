import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme/tokens';

import { Banner } from '../Banner';
import { BottomInsetContext } from './BottomInsetContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

export interface ScreenProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  /** Pass false when the content is its own list. It then gets no margins. */
  isScrollable?: boolean;
  /** Replaces the offline notice. Null hides it, for a screen that reports that itself. */
  offlineMessage?: string | null;
  children?: ReactNode;
}

const keyboardClearance = 32;

export function Screen({
  toolbar,
  footer,
  onRefresh,
  isScrollable = true,
  offlineMessage = 'You are offline',
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const homeBarInset = headerProps.variant === 'tab' ? 0 : insets.bottom;
  const bottomInset = spacing.screenMargin + (footer ? 0 : homeBarInset);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="gap-3.5 px-5 pb-3.5 pt-2">
        <ScreenHeader {...headerProps} />
        {toolbar}
        {!isOnline && offlineMessage !== null && (
          <Banner tone="warning" icon="cloud-offline" message={offlineMessage} />
        )}
      </View>
      <BottomInsetContext.Provider value={bottomInset}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={keyboardClearance + (footer ? footerHeight - homeBarInset : 0)}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            <View className="gap-3.5 px-5" style={{ paddingBottom: bottomInset }}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </BottomInsetContext.Provider>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: homeBarInset }}>
          <View
            className="gap-2.5 border-t border-divider bg-background px-5 pt-3"
            style={{ paddingBottom: homeBarInset + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

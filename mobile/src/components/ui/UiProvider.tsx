import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';

import { useTheme } from '@/contexts/ThemeContext';
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes';

import { ConfirmProvider } from './overlays/ConfirmProvider';
import { ToastProvider } from './overlays/ToastProvider';
import { PaperIcon } from './PaperIcon';
import { ThemedRoot } from './ThemedRoot';

const fonts = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

const paperSettings = { icon: PaperIcon };

/** Loads the fonts, applies the theme to every UI library, and hosts sheets, dialogs and toasts. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { scheme, colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const isReady = areFontsLoaded || fontError !== null;
  const themes = useMemo(
    () => ({
      paper: createPaperTheme(scheme),
      navigation: createNavigationTheme(scheme),
    }),
    [scheme],
  );

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemedRoot>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <NavigationThemeProvider value={themes.navigation}>
            <PaperProvider theme={themes.paper} settings={paperSettings}>
              <ToastProvider>
                <ConfirmProvider>
                  {/* Sheets use this inner host, so dialogs and toasts are always above them. */}
                  <Portal.Host>{children}</Portal.Host>
                </ConfirmProvider>
              </ToastProvider>
            </PaperProvider>
          </NavigationThemeProvider>
        </ThemedRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

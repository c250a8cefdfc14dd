import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { EmptyState, ThemedRoot } from '@/components/ui';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <ThemeProvider>
      <ThemedRoot>
        <View className="flex-1 justify-center p-5">
          <EmptyState
            icon="warning-outline"
            tone="danger"
            title="Something went wrong"
            message="Classtally ran into a problem. Everything you saved is safe."
            action={{ label: 'Try again', onPress: () => void retry() }}
          />
        </View>
      </ThemedRoot>
    </ThemeProvider>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Logo, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useGoogleSignIn } from '@/hooks/useGoogleSignIn';

import { InterruptionBanner } from './InterruptionBanner';
import { WelcomeGlow } from './WelcomeGlow';

export function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { scheme } = useTheme();
  const { signIn, isPending, errorMessage } = useGoogleSignIn();

  return (
    <View className="flex-1 bg-background">
      <WelcomeGlow />
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView contentContainerClassName="grow gap-4 px-5 pb-4" alwaysBounceVertical={false}>
          <View className="grow items-center justify-center gap-1 py-6">
            <Logo />
            <Text variant="display" accessibilityRole="header" className="mt-3">
              Classtally
            </Text>
            <Text color="muted" align="center" className="max-w-[280px]">
              Attendance, grades and payments for your course, in one place.
            </Text>
          </View>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : <InterruptionBanner />}
          <View className="gap-2.5">
            <Text variant="caption" align="center">
              Owners and teachers
            </Text>
            <Button
              label="Continue with Google"
              icon="logo-google"
              variant={scheme === 'dark' ? 'inverse' : 'primary'}
              onPress={signIn}
              isLoading={isPending}
            />
          </View>
          <View className="gap-2.5">
            <Text variant="caption" align="center">
              Students and parents
            </Text>
            <Button
              label="Enter access code"
              icon="key-outline"
              variant="secondary"
              onPress={() => router.push('/code')}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

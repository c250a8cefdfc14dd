import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, IconTile, Screen, Text, triggerHaptic } from '@/components/ui';
import { type CodeSignInFailure, useCodeSignIn } from '@/hooks/useCodeSignIn';
import { ACCESS_CODE_LENGTH, extractAccessCode } from '@/utils/accessCode';

import { CodeInput } from './CodeInput';
import { CodeLockedCard } from './CodeLockedCard';

const incompleteCodeFailure = {
  isWrongCode: true,
  message: `An access code has ${ACCESS_CODE_LENGTH} characters.`,
};

export function CodeEntryScreen({ linkedCode = '' }: { linkedCode?: string }): ReactElement {
  const { isReady, isSubmitting, lockedSecondCount, signIn } = useCodeSignIn();
  const [code, setCode] = useState(() => extractAccessCode(linkedCode));
  const [failure, setFailure] = useState<CodeSignInFailure>();

  function handleChangeText(text: string): void {
    setCode(extractAccessCode(text));
    setFailure(undefined);
  }

  async function pasteCode(): Promise<void> {
    const text = await Clipboard.getStringAsync().catch(() => '');
    if (text.trim()) handleChangeText(text);
    else setFailure({ isWrongCode: false, message: 'Copy your code first, then tap Paste.' });
  }

  async function submitCode(): Promise<void> {
    setFailure(undefined);
    const nextFailure =
      code.length < ACCESS_CODE_LENGTH ? incompleteCodeFailure : await signIn(code);
    setFailure(nextFailure);
    if (nextFailure) triggerHaptic('error');
  }

  if (!isReady || lockedSecondCount > 0) {
    return <Screen>{isReady && <CodeLockedCard secondCount={lockedSecondCount} />}</Screen>;
  }
  return (
    <Screen
      offlineMessage="You are offline. Connect to sign in."
      footer={
        <Button label="Continue" isLoading={isSubmitting} onPress={() => void submitCode()} />
      }
    >
      <View className="items-center gap-1 pb-3">
        <IconTile icon="key" size={64} />
        <Text variant="title" align="center" accessibilityRole="header" className="mt-3">
          Enter your code
        </Text>
        <Text color="muted" align="center">
          Your course gives each student and parent a code of {ACCESS_CODE_LENGTH} characters.
        </Text>
      </View>
      <CodeInput
        code={code}
        onChangeText={handleChangeText}
        onSubmit={() => void submitCode()}
        error={failure?.isWrongCode ? failure.message : undefined}
      />
      {failure?.isWrongCode === false && <Banner tone="warning" message={failure.message} />}
      <Button
        label="Paste"
        icon="clipboard-outline"
        variant="ghost"
        size="small"
        className="self-center"
        onPress={() => void pasteCode()}
      />
    </Screen>
  );
}

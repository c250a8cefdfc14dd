import { router } from 'expo-router';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { Modal, ScrollView } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import {
  Avatar,
  Banner,
  Button,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  SkeletonList,
  Text,
  TextBox,
  ThemedRoot,
} from '@/components/ui';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/tokens';

import type { TestLoginPrompt } from './TestLoginPrompt';
import { createTestIdToken, fetchTestLogins, type TestLogins } from './testLogins';

interface TestLoginPickerProps {
  prompt: TestLoginPrompt;
  apiBaseUrl: string;
}

/** Takes the place of Google's account chooser, and also offers the demo access codes. */
export function TestLoginPicker(props: TestLoginPickerProps): ReactElement | null {
  const { prompt } = props;
  const isOpen = useSyncExternalStore(prompt.subscribe, prompt.isOpen);
  if (!isOpen) return null;

  const cancelRequest = (): void => prompt.answerRequest(undefined);
  return (
    <Modal onRequestClose={cancelRequest}>
      <SafeAreaProvider>
        <ThemeProvider>
          <ThemedRoot>
            <SafeAreaView style={{ flex: 1 }}>
              <ScrollView
                contentContainerStyle={{ gap: spacing.gap, padding: spacing.screenMargin }}
                keyboardShouldPersistTaps="handled"
                automaticallyAdjustKeyboardInsets
              >
                <Text variant="title">Test logins</Text>
                <DemoLogins {...props} />
                <OtherAccountForm prompt={prompt} />
                <Button label="Cancel" variant="ghost" onPress={cancelRequest} />
              </ScrollView>
            </SafeAreaView>
          </ThemedRoot>
        </ThemeProvider>
      </SafeAreaProvider>
    </Modal>
  );
}

function DemoLogins({ prompt, apiBaseUrl }: TestLoginPickerProps): ReactElement {
  const [logins, setLogins] = useState<TestLogins>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    fetchTestLogins(apiBaseUrl).then(setLogins, () => setHasFailed(true));
  }, [apiBaseUrl]);

  function openCodeEntry(code: string): void {
    prompt.answerRequest(undefined);
    router.push(`/code?code=${code}`);
  }

  if (hasFailed) return <Banner tone="danger" message={`No dev server at ${apiBaseUrl}.`} />;
  if (!logins) return <SkeletonList rowCount={3} />;
  return (
    <ListCard>
      {logins.googleAccounts.map((account) => (
        <ListRow
          key={account.email}
          title={account.name}
          subtitle={account.description}
          leading={<Avatar name={account.name} />}
          onPress={() => prompt.answerRequest(account.idToken)}
        />
      ))}
      {logins.accessCodes.map(({ code, description }) => (
        <ListRow
          key={code}
          title={description}
          subtitle={`Access code ${code}`}
          leading={<IconTile icon="key-outline" tone="info" />}
          onPress={() => openCodeEntry(code)}
        />
      ))}
    </ListCard>
  );
}

function OtherAccountForm({ prompt }: Pick<TestLoginPickerProps, 'prompt'>): ReactElement {
  const [email, setEmail] = useState('');
  const [localPart = ''] = email.split('@');
  return (
    <>
      <SectionHeader title="Another Google account" />
      <TextBox
        label="E-mail"
        value={email}
        onChangeText={setEmail}
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <Button
        label="Sign in"
        variant="secondary"
        disabled={!email.includes('@')}
        onPress={() => prompt.answerRequest(createTestIdToken(email.trim(), localPart))}
      />
    </>
  );
}

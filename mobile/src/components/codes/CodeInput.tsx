import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { FieldError, Input } from '@/components/ui';

import { CodeCells } from './CodeCells';

interface CodeInputProps {
  code: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  error?: string;
}

/** A transparent text input over the cells, so that typing, pasting and screen readers work. */
export function CodeInput({ code, onChangeText, onSubmit, error }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-2.5">
      <View>
        <CodeCells code={code} hasCursor={isFocused} hasError={error !== undefined} />
        <Input
          accessibilityLabel="Access code"
          value={code}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={code === ''}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          // Both are Latin keyboards. Android's also stops suggestions, which repeat characters.
          keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
          enterKeyHint="go"
          caretHidden
          // iOS sends no touches to a view whose opacity is 0.01 or less.
          className="absolute inset-0 opacity-[0.02]"
          // With tiny text, any tap puts the caret at the end.
          style={{ color: 'transparent', fontSize: 1 }}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

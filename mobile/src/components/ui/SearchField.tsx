import type { ReactElement, Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { Input } from './form/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  placeholder = 'Search',
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 rounded-control bg-surface pl-3.5 pr-0.5">
      <Icon name="search" color="muted" />
      <Input
        {...inputProps}
        placeholder={placeholder}
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="min-h-12 flex-1"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="muted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

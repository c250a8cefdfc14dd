import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/text';

import { Text } from '../Text';
import { FieldError } from './FieldError';
import type { FieldFrameProps } from './types';

/** Returns the classes of a field's box, whose border shows an error or the focus. */
export function getFieldBoxClassName(error: string | undefined, isFocused = false): string {
  const validClassName = isFocused ? 'border-accent-text' : 'border-transparent';
  return joinClassNames(
    'rounded-control border bg-surface',
    error ? 'border-danger' : validClassName,
  );
}

/** Puts a field's error, or else its hint, under its control. */
export function FieldFrame({
  error,
  hint,
  className,
  children,
}: Omit<FieldFrameProps, 'label'> & { children: ReactNode }): ReactElement {
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

import { useImperativeHandle, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { InputProps } from './Input';

interface InputFocus {
  isFocused: boolean;
  focusInput: () => void;
  focusProps: Pick<InputProps, 'onFocus' | 'onBlur'> & { ref: RefObject<TextInput | null> };
}

/** Tracks an input's focus for the frame around it, and keeps the caller's ref and handlers. */
export function useInputFocus({ ref, onFocus, onBlur }: InputProps): InputFocus {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  return {
    isFocused,
    focusInput: () => inputRef.current?.focus(),
    focusProps: {
      ref: inputRef,
      onFocus: (event) => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: (event) => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}

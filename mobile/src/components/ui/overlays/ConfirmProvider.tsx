import { createContext, useCallback, useContext, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radii } from '@/theme/tokens';

import { Button } from '../Button';
import { Text } from '../Text';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | undefined>(undefined);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions>();
  const resolveRef = useRef<(isConfirmed: boolean) => void>(undefined);
  // On iOS Paper nests two views, so a percentage would be relative to the dialog's own height.
  const maxHeight = useWindowDimensions().height * 0.8;

  const confirm = useCallback<Confirm>((nextOptions) => {
    Keyboard.dismiss();
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const handleAnswer = (isConfirmed: boolean): void => {
    setOptions(undefined);
    resolveRef.current?.(isConfirmed);
  };

  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {options && (
        <Portal>
          <Dialog
            visible
            onDismiss={() => handleAnswer(false)}
            style={{ borderRadius: radii.hero, maxHeight }}
          >
            <View role="alertdialog" aria-label={options.title} className="shrink gap-2 px-6 pb-6">
              <Text variant="heading" accessibilityRole="header">
                {options.title}
              </Text>
              {Boolean(options.message) && (
                <ScrollView>
                  <Text color="muted">{options.message}</Text>
                </ScrollView>
              )}
              <Button
                label={options.confirmLabel}
                variant={options.isDestructive ? 'danger' : 'primary'}
                onPress={() => handleAnswer(true)}
                className="mt-3"
              />
              <Button
                label={options.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => handleAnswer(false)}
              />
            </View>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext.Provider>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside UiProvider');
  return confirm;
}

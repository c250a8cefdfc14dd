import { createContext, useContext, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal, Snackbar } from 'react-native-paper';

import { useTheme } from '@/contexts/ThemeContext';
import { radii } from '@/theme/tokens';

import { triggerHaptic } from '../haptics';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Action } from '../types';
import { useAnnouncement } from '../useAnnouncement';

type ShowToast = (message: string, action?: Action) => void;

interface Toaster {
  showSuccess: ShowToast;
  showError: ShowToast;
  showInfo: ShowToast;
}

const appearances = {
  success: { icon: 'checkmark-circle', color: 'success', durationMs: 3000 },
  error: { icon: 'alert-circle', color: 'danger', durationMs: 6000 },
  info: { icon: 'information-circle', color: 'info', durationMs: 5000 },
} as const;

interface Toast {
  id: number;
  kind: keyof typeof appearances;
  message: string;
  action?: Action;
}

/** Keeps the toast clear of a tab bar or a footer button. */
const bottomOffset = 76;

const ToastContext = createContext<Toaster | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const [toast, setToast] = useState<Toast>();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  useAnnouncement(toast?.message);

  const toaster = useMemo((): Toaster => {
    const createShowToast =
      (kind: Toast['kind']): ShowToast =>
      (message, action) => {
        if (kind !== 'info') triggerHaptic(kind);
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, kind, message, action }));
      };
    return {
      showSuccess: createShowToast('success'),
      showError: createShowToast('error'),
      showInfo: createShowToast('info'),
    };
  }, []);

  return (
    <ToastContext.Provider value={toaster}>
      {children}
      {toast && (
        <Portal>
          <Snackbar
            key={toast.id}
            visible
            duration={appearances[toast.kind].durationMs}
            onDismiss={() => setToast(undefined)}
            action={
              toast.action && {
                label: toast.action.label,
                onPress: () => toast.action?.onPress(),
                textColor: colors.accentText,
              }
            }
            wrapperStyle={{ bottom: bottomOffset + keyboardHeight }}
            style={{
              backgroundColor: colors.surface,
              borderColor: colors[appearances[toast.kind].color],
              borderRadius: radii.control,
              borderWidth: 1,
              marginHorizontal: 20,
              pointerEvents: toast.action ? 'auto' : 'none',
            }}
          >
            <View className="flex-row items-center gap-2.5">
              <Icon name={appearances[toast.kind].icon} color={appearances[toast.kind].color} />
              <Text variant="label" className="flex-1" style={{ fontSize: 14 }}>
                {toast.message}
              </Text>
            </View>
          </Snackbar>
        </Portal>
      )}
    </ToastContext.Provider>
  );
}

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast must be called inside UiProvider');
  return toaster;
}

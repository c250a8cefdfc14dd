import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '../overlays/ConfirmProvider';

/** Asks before the screen is left, by any gesture or button, while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isDirty, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

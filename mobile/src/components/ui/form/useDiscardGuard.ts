import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { type ConfirmOptions, useConfirm } from '../overlays/ConfirmProvider';

const discardQuestion: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks `question` before the screen is left, by any gesture or button, while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean, question = discardQuestion): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(isDirty, ({ data }) => {
    void confirm(question).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { Button, ListSheet, Sheet, Text, useConfirm, useToast } from '@/components/ui';

import { renderScreen } from '../support';

const sheetProps = { isOpen: true, onClose: jest.fn(), title: 'Students' };

function DeleteButton(): ReactElement {
  const confirm = useConfirm();
  const question = { title: 'Delete this topic?', confirmLabel: 'Delete topic' };
  return <Button label="Delete" onPress={() => void confirm(question)} />;
}

function SaveButton(): ReactElement {
  const toast = useToast();
  return <Button label="Save" onPress={() => toast.showError("Couldn't save")} />;
}

test("a dialog's height limit is in points, not relative to its own content", async () => {
  await renderScreen(<DeleteButton />);

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
  expect(maxHeight).toEqual(expect.any(Number));
});

test('a line of fitted text ends between two pixels', async () => {
  await renderScreen(<Text variant="figure">$90</Text>);

  const { lineHeight } = StyleSheet.flatten((await screen.findByText('$90')).props.style);
  expect(Number.isInteger(lineHeight * 3)).toBe(false);
});

test('a sheet stays lower than the space that the keyboard leaves', async () => {
  await renderScreen(<Sheet {...sheetProps}>{null}</Sheet>);

  const container = await screen.findByLabelText(sheetProps.title);
  fireEvent(container, 'layout', { nativeEvent: { layout: { height: 400 } } });

  const { topInset, maxDynamicContentSize } = screen.UNSAFE_getByType(BottomSheet).props;
  expect(topInset + maxDynamicContentSize).toBeLessThan(400);
});

test("a sheet's search field shows typed text before its owner passes it back", async () => {
  await renderScreen(
    <ListSheet<string>
      {...sheetProps}
      items={[]}
      keyExtractor={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      search={{ value: '', onChangeText: jest.fn() }}
    />,
  );

  fireEvent.changeText(await screen.findByLabelText('Search'), 'Ana');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('Ana');
});

test('a toast is shown above the keyboard', async () => {
  const keyboardHeight = 300;
  jest.mocked(useKeyboardState).mockReturnValue(keyboardHeight);
  await renderScreen(<SaveButton />);

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props;
  expect(wrapperStyle.bottom).toBeGreaterThan(keyboardHeight);
});

test('a toast is announced only where there are no live regions', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await renderScreen(<SaveButton />);

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  const expected = Platform.OS === 'ios' ? ["Couldn't save"] : [];
  expect(announce.mock.calls.map(([message]) => message)).toEqual(expected);
});

import type { ReactElement, ReactNode } from 'react';

import { CardList, type CardListProps } from './CardList';
import { Screen, type ScreenProps } from './Screen';

interface ListScreenProps<Item> extends CardListProps<Item>, Omit<ScreenProps, 'isScrollable'> {
  /** Sheets and dialogs that belong to the screen. */
  children?: ReactNode;
}

export function ListScreen<Item>({
  variant,
  title,
  eyebrow,
  actions,
  onBack,
  toolbar,
  footer,
  offlineMessage,
  children,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const screenProps = { variant, title, eyebrow, actions, onBack, toolbar, footer, offlineMessage };
  return (
    <Screen {...screenProps} isScrollable={false}>
      <CardList {...listProps} />
      {children}
    </Screen>
  );
}

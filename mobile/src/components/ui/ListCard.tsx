import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/text';
import { Divider } from './Divider';

interface ListCardProps {
  className?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. For an unbounded list, use CardList. */
export function ListCard({ className, children }: ListCardProps): ReactElement {
  return (
    <View className={joinClassNames('rounded-card bg-card px-4 py-0.5', className)}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-start gap-3">
      {Children.map(children, (field) => (field ? <View className="flex-1">{field}</View> : null))}
    </View>
  );
}

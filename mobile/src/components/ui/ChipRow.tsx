import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  /** Wraps and centres the chips instead of scrolling them. */
  isWrapped?: boolean;
  children: ReactNode;
}

export function ChipRow({ isWrapped = false, children }: ChipRowProps): ReactElement {
  if (isWrapped) {
    return <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}

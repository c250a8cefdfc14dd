import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { Divider } from '../Divider';
import { ListPlaceholder, type ListPlaceholderProps } from '../ListPlaceholder';
import { requestNextPage } from '../queryState';
import { SearchField, type SearchFieldProps } from '../SearchField';
import { SheetFrame, type SheetProps } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

interface ListSheetProps<Item> extends SheetProps, Pick<ListPlaceholderProps, 'query' | 'empty'> {
  items: readonly Item[] | undefined;
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  search?: SearchFieldProps;
  footer?: ReactNode;
}

/**
 * Holds its text inside the sheet's portal. A prop arrives there a commit late, and TextInput
 * would first write the previous text back, which moves the caret and ends a composition.
 */
function SheetSearchField({ value, onChangeText, ...fieldProps }: SearchFieldProps): ReactElement {
  const [text, setText] = useState(value);
  return (
    <SearchField
      {...fieldProps}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
    />
  );
}

/** A tall bottom sheet with a virtualized list, an optional search field and a pinned footer. */
export function ListSheet<Item>({
  items = [],
  keyExtractor,
  renderItem,
  search,
  query,
  empty,
  footer,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  const bottomInset = useSafeAreaInsets().bottom + 12;
  return (
    <SheetFrame {...sheetProps} isTall>
      <View className="gap-3.5 px-5 pb-2">
        <SheetHeader {...sheetProps} />
        {search && <SheetSearchField {...search} />}
      </View>
      <BottomSheetFlatList
        data={items}
        keyExtractor={keyExtractor}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <View className="pt-1.5">
            <ListPlaceholder query={query} empty={empty} />
          </View>
        }
        onEndReached={() => requestNextPage(query)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.screenMargin,
          paddingBottom: footer ? 0 : bottomInset,
        }}
      />
      {Boolean(footer) && (
        <View
          className="gap-2.5 border-t border-divider px-5 pt-3"
          style={{ paddingBottom: bottomInset }}
        >
          {footer}
        </View>
      )}
    </SheetFrame>
  );
}

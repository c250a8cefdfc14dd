import { FlashList } from '@shopify/flash-list';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/tokens';
import { joinClassNames } from '@/utils/text';

import { Divider } from '../Divider';
import { ListPlaceholder, type ListPlaceholderProps } from '../ListPlaceholder';
import { hasBlockingError, requestNextPage } from '../queryState';
import { SectionHeader } from '../SectionHeader';
import { StaleDataNotice } from '../StaleDataNotice';
import { BottomInsetContext } from './BottomInsetContext';
import { useRefreshControl } from './useRefreshControl';

export interface CardListProps<Item> extends ListPlaceholderProps {
  items: readonly Item[] | undefined;
  keyExtractor: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Starts a new card, under a heading, wherever the result changes. */
  getSectionTitle?: (item: Item) => string;
  /** Replaces the plain heading of a section. */
  renderSectionHeader?: (title: string) => ReactNode;
  /** Pass false when each item draws its own card. */
  isCarded?: boolean;
  header?: ReactNode;
  listFooter?: ReactNode;
  /** Defaults to the query's refetch. */
  onRefresh?: () => unknown;
}

/** A virtualized list whose rows join into cards, with paging and pull to refresh. */
export function CardList<Item>({
  items,
  keyExtractor,
  renderItem,
  getSectionTitle,
  renderSectionHeader = (title) => <SectionHeader title={title} />,
  isCarded = true,
  header,
  listFooter,
  onRefresh,
  ...placeholderProps
}: CardListProps<Item>): ReactElement {
  const { query } = placeholderProps;
  const { colors } = useTheme();
  const bottomInset = useContext(BottomInsetContext);
  const refreshControl = useRefreshControl(onRefresh ?? (query && (() => query.refetch())));
  const rows = (query && hasBlockingError(query) ? undefined : items) ?? [];

  const isInSection = (index: number, sectionTitle: string | undefined): boolean => {
    const item = rows[index];
    return item !== undefined && getSectionTitle?.(item) === sectionTitle;
  };

  const renderRow = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const sectionTitle = getSectionTitle?.(item);
    const isFirst = !isInSection(index - 1, sectionTitle);
    const isLast = !isInSection(index + 1, sectionTitle);
    return (
      <View className={isLast || !isCarded ? 'pb-3.5' : 'pb-0'}>
        {isFirst && Boolean(sectionTitle) && (
          <View className="pb-3">{renderSectionHeader(sectionTitle ?? '')}</View>
        )}
        <View
          className={joinClassNames(
            isCarded && 'bg-card px-4',
            isFirst && 'rounded-t-card',
            isLast && 'rounded-b-card',
          )}
        >
          {/* At the top, because FlashList may overlap a cell's last pixel with the next cell. */}
          {isCarded && !isFirst && <Divider />}
          {renderItem(item, index)}
        </View>
      </View>
    );
  };

  return (
    <FlashList
      data={rows}
      keyExtractor={keyExtractor}
      renderItem={renderRow}
      ListHeaderComponent={
        <View className={joinClassNames('gap-3.5', Boolean(header || query?.error) && 'pb-3.5')}>
          {query && <StaleDataNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="gap-3.5 pb-3.5">
          <ListPlaceholder {...placeholderProps} />
        </View>
      }
      ListFooterComponent={
        <View className="gap-3.5">
          {query?.isFetchingNextPage && <ActivityIndicator color={colors.accentText} />}
          {listFooter}
        </View>
      }
      onEndReached={() => requestNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.screenMargin,
        paddingBottom: bottomInset,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
    />
  );
}

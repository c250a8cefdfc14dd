import { type ReactElement, type ReactNode, useState } from 'react';

import type { NamedReference } from '@/api/schema';
import { matchesSearch } from '@/utils/text';

import { ChoiceRow } from '../ChoiceRow';
import { EmptyState } from '../EmptyState';
import { ListCard } from '../ListCard';
import { QueryView } from '../QueryView';
import type { QueryState } from '../queryState';
import { SkeletonList } from '../Skeleton';
import { ListSheet } from './ListSheet';
import { Sheet } from './Sheet';

export interface PickerProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  selectedId?: string;
  /** Receives undefined only from the row that `noneLabel` adds. */
  onSelect: (reference: NamedReference | undefined) => void;
  /** Adds a first row that clears the choice, such as "All groups". */
  noneLabel?: string;
  excludedIds?: readonly string[];
  footer?: ReactNode;
}

interface ReferencePickerProps extends PickerProps {
  title: string;
  query: QueryState<NamedReference[]>;
  renderLeading?: (reference: NamedReference) => ReactNode;
  empty: ReactNode;
}

const MAX_UNSEARCHABLE_COUNT = 10;

/** A sheet for choosing one of the records that `query` loads. It closes on the choice. */
export function ReferencePicker({
  isOpen,
  onClose,
  title,
  selectedId,
  onSelect,
  noneLabel,
  excludedIds = [],
  footer,
  query,
  renderLeading,
  empty,
}: ReferencePickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const references = query.data?.filter(({ id }) => !excludedIds.includes(id)) ?? [];
  const rows =
    noneLabel === undefined ? references : [{ id: undefined, name: noneLabel }, ...references];

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  function renderRow(row: (typeof rows)[number]): ReactElement {
    const reference = row.id === undefined ? undefined : row;
    return (
      <ChoiceRow
        key={row.id ?? 'none'}
        title={row.name}
        leading={reference && renderLeading?.(reference)}
        isSelected={row.id === selectedId}
        onPress={() => {
          onSelect(reference);
          closeSheet();
        }}
      />
    );
  }

  const sheetProps = { isOpen, onClose: closeSheet, title, footer };
  if (rows.length > MAX_UNSEARCHABLE_COUNT) {
    return (
      <ListSheet
        {...sheetProps}
        items={rows.filter(({ name }) => matchesSearch(name, searchText))}
        keyExtractor={(row) => row.id ?? 'none'}
        renderItem={renderRow}
        search={{ value: searchText, onChangeText: setSearchText }}
        empty={<EmptyState icon="search" title="No matches" message="Try a different spelling." />}
      />
    );
  }
  return (
    <Sheet {...sheetProps}>
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {() => (rows.length === 0 ? empty : <ListCard>{rows.map(renderRow)}</ListCard>)}
      </QueryView>
    </Sheet>
  );
}

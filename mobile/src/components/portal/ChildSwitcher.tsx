import type { ReactElement } from 'react';

import type { NamedReference } from '@/api/schema';
import { SegmentedControl, SelectInput } from '@/components/ui';
import { getFirstName } from '@/utils/text';

interface ChildSwitcherProps {
  students: readonly NamedReference[];
  selectedId: string;
  onSelect: (studentId: string) => void;
}

const MAX_SEGMENT_COUNT = 3;

/** Segments with first names, or a picker with full names where those would not be clear. */
export function ChildSwitcher({
  students,
  selectedId,
  onSelect,
}: ChildSwitcherProps): ReactElement {
  const firstNames = new Set(students.map(({ name }) => getFirstName(name)));
  const fitsSegments = students.length <= MAX_SEGMENT_COUNT && firstNames.size === students.length;
  const options = students.map(({ id, name }) => ({
    value: id,
    label: fitsSegments ? getFirstName(name) : name,
  }));
  const controlProps = { options, value: selectedId, onChange: onSelect };
  return fitsSegments ? (
    <SegmentedControl accessibilityLabel="Child" {...controlProps} />
  ) : (
    <SelectInput label="Child" {...controlProps} />
  );
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';
import type { OptionFieldProps } from './types';
import { useFieldBinding } from './useFieldBinding';

/** Its `label` is for screen readers only. */
export function SegmentedField<Values extends FieldValues, Output>(
  props: OptionFieldProps<Values, Output>,
): ReactElement {
  const { error, ...binding } = useFieldBinding<string | number, Values, Output>(props);
  return (
    <FieldFrame error={error} hint={props.hint} className={props.className}>
      <SegmentedControl options={props.options} accessibilityLabel={props.label} {...binding} />
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ListCard } from '../ListCard';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import type { BoundFieldProps, FieldFrameProps } from './types';
import { useFieldBinding } from './useFieldBinding';

interface SwitchFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, Omit<FieldFrameProps, 'error'> {
  description?: string;
}

export function SwitchField<Values extends FieldValues, Output>(
  props: SwitchFieldProps<Values, Output>,
): ReactElement {
  const { error, ...binding } = useFieldBinding<boolean, Values, Output>(props);
  return (
    <FieldFrame error={error} hint={props.hint} className={props.className}>
      <ListCard>
        <SwitchRow title={props.label} subtitle={props.description} {...binding} />
      </ListCard>
    </FieldFrame>
  );
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { OptionList } from '../OptionList';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import type { OptionFieldProps } from './types';
import { useFieldBinding } from './useFieldBinding';

export function RadioField<Values extends FieldValues, Output>(
  props: OptionFieldProps<Values, Output>,
): ReactElement {
  const { value, onChange, error } = useFieldBinding<string | number, Values, Output>(props);
  return (
    <FieldFrame error={error} hint={props.hint} className={props.className}>
      {Boolean(props.label) && (
        <Text variant="caption" className="px-1">
          {props.label}
        </Text>
      )}
      <OptionList options={props.options} value={value} onSelect={onChange} />
    </FieldFrame>
  );
}

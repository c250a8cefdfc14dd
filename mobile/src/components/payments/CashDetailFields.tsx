import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';

import { DateField, SegmentedField, TextField } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { paymentMethodOptions } from '@/utils/paymentMethods';

interface CashDetailFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  names: Record<'method' | 'date' | 'note', Path<Values>>;
}

/** The method, date and note of a payment or refund. The last two stack on a narrow phone. */
export function CashDetailFields<Values extends FieldValues, Output>({
  control,
  names,
}: CashDetailFieldsProps<Values, Output>): ReactElement {
  const today = useToday();
  return (
    <>
      <SegmentedField
        control={control}
        name={names.method}
        label="Method"
        options={paymentMethodOptions}
      />
      <View className="flex-row flex-wrap items-start gap-3">
        <View className="grow basis-[150px]">
          <DateField
            control={control}
            name={names.date}
            label="Date"
            today={today}
            maxDate={today}
          />
        </View>
        <View className="grow basis-[150px]">
          <TextField control={control} name={names.note} label="Note" placeholder="Optional" />
        </View>
      </View>
    </>
  );
}

import { type ReactElement, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { CourseInput } from '@/api/schema';
import { Banner, IconTile, ListCard, ListRow, SelectField, TextField } from '@/components/ui';
import { useCurrencyOptions } from '@/hooks/useCourses';
import { createRequiredTextSchema } from '@/utils/formSchemas';
import { listTimeZoneOptions } from '@/utils/timeZones';

export const courseSchema = z.object({
  name: createRequiredTextSchema('Enter a name for your course'),
  currency: createRequiredTextSchema('Choose a currency'),
  timeZone: createRequiredTextSchema('Choose a time zone'),
});

interface CourseFieldsProps {
  form: UseFormReturn<CourseInput>;
  initialValues: CourseInput;
  isCurrencyFixed?: boolean;
}

export function CourseFields({
  form: { control },
  initialValues,
  isCurrencyFixed = false,
}: CourseFieldsProps): ReactElement {
  const currencies = useCurrencyOptions();
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(initialValues.timeZone),
    [initialValues.timeZone],
  );
  const initialCurrency = currencies.data?.find(
    ({ value }) => value === initialValues.currency,
  ) ?? {
    value: initialValues.currency,
    label: initialValues.currency,
  };
  const otherCurrencies = currencies.data?.filter((option) => option !== initialCurrency) ?? [];

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Course name"
        placeholder="Northside School"
        autoCapitalize="words"
        autoFocus={initialValues.name === ''}
      />
      {!isCurrencyFixed && (
        <SelectField
          control={control}
          name="currency"
          label="Currency"
          hint="It can't be changed after the first charge or payment."
          options={[initialCurrency, ...otherCurrencies]}
          isSearchable
        />
      )}
      {!isCurrencyFixed && currencies.isError && (
        <Banner
          tone="warning"
          message="The other currencies didn't load."
          action={{ label: 'Retry', onPress: () => void currencies.refetch() }}
        />
      )}
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Lesson times and monthly charges follow it."
        options={timeZoneOptions}
        isSearchable
      />
      {isCurrencyFixed && (
        <ListCard>
          <ListRow
            title={initialCurrency.label}
            subtitle="The currency is fixed, because money has been recorded in it."
            leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          />
        </ListCard>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

import { parseLocalDate, toLocalDate } from '@/utils/calendar';

export const pickerLocale = 'en-GB';

registerTranslation(pickerLocale, enGB);

interface DatePickerDialogProps {
  isOpen: boolean;
  onClose: () => void;
  value?: string;
  onChange: (date: string) => void;
  title?: string;
  minDate?: string;
  maxDate?: string;
}

function parseOptionalDate(date: string | undefined): Date | undefined {
  return date ? parseLocalDate(date) : undefined;
}

export function DatePickerDialog({
  isOpen,
  onClose,
  value,
  onChange,
  title = 'Choose a date',
  minDate,
  maxDate,
}: DatePickerDialogProps): ReactElement | null {
  if (!isOpen) return null;

  const handleDate = ({ date }: { date: Date | undefined }): void => {
    onClose();
    if (date) onChange(toLocalDate(date));
  };

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={pickerLocale}
      label={title}
      saveLabel="Done"
      startWeekOnMonday
      startYear={2000}
      endYear={2099}
      date={parseOptionalDate(value)}
      validRange={{ startDate: parseOptionalDate(minDate), endDate: parseOptionalDate(maxDate) }}
      onConfirm={handleDate}
      onDismiss={onClose}
    />
  );
}

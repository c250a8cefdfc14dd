import { useState, type ReactElement } from 'react';

import { Button, DateInput, FieldRow, MonthInput, Sheet } from '@/components/ui';
import { getMonthEnd, getMonthOf, getMonthStart } from '@/utils/calendar';

import type { Period } from './periods';

interface CustomPeriodSheetProps {
  isOpen: boolean;
  onClose: () => void;
  isMonthly: boolean;
  initialFrom: string;
  initialTo: string;
  today: string;
  onApply: (period: Period) => void;
}

export function CustomPeriodSheet({
  isOpen,
  onClose,
  isMonthly,
  initialFrom,
  initialTo,
  today,
  onApply,
}: CustomPeriodSheetProps): ReactElement {
  const [from, setFrom] = useState(initialFrom);
  const [to, setTo] = useState(initialTo);
  const error = to < from ? "The end can't be before the start" : undefined;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Custom range">
      {isMonthly ? (
        <FieldRow>
          <MonthInput
            label="From"
            today={today}
            value={getMonthOf(from)}
            onChange={(month) => setFrom(getMonthStart(month))}
          />
          <MonthInput
            label="To"
            today={today}
            value={getMonthOf(to)}
            onChange={(month) => setTo(getMonthEnd(month))}
            error={error}
          />
        </FieldRow>
      ) : (
        <FieldRow>
          <DateInput label="From" today={today} value={from} onChange={setFrom} />
          <DateInput label="To" today={today} value={to} onChange={setTo} error={error} />
        </FieldRow>
      )}
      <Button
        label="Show report"
        disabled={error !== undefined}
        onPress={() => {
          onClose();
          onApply({ from, to });
        }}
      />
    </Sheet>
  );
}

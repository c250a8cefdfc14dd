import { useState, type ReactElement } from 'react';

import { OptionSheet, PickerBox } from '@/components/ui';
import { useToday } from '@/hooks/useClock';

import { CustomPeriodSheet } from './CustomPeriodSheet';
import { formatPeriod, isSamePeriod, listPeriodPresets, type Period } from './periods';
import type { ReportDefinition } from './reportTypes';

interface PeriodFieldProps {
  report: ReportDefinition;
  period: Period;
  onChange: (period: Period) => void;
}

const customLabel = 'Custom range';

export function PeriodField({ report, period, onChange }: PeriodFieldProps): ReactElement {
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const presets = listPeriodPresets(report, today);
  const selectedPreset = presets.find((preset) => isSamePeriod(preset.period, period));

  const selectOption = (label: string): void => {
    const preset = presets.find((candidate) => candidate.label === label);
    if (preset) onChange(preset.period);
    else setOpenSheet('custom');
  };

  return (
    <>
      <PickerBox
        label="Period"
        value={selectedPreset?.label ?? formatPeriod(period)}
        onPress={() => setOpenSheet('presets')}
      />
      <OptionSheet
        isOpen={openSheet === 'presets'}
        onClose={closeSheet}
        title="Period"
        options={[
          ...presets.map(({ label, period: presetPeriod }) => ({
            value: label,
            label,
            description: formatPeriod(presetPeriod),
          })),
          { value: customLabel, label: customLabel },
        ]}
        value={selectedPreset?.label ?? customLabel}
        onSelect={selectOption}
      />
      <CustomPeriodSheet
        key={`${period.from}/${period.to}`}
        isOpen={openSheet === 'custom'}
        onClose={closeSheet}
        isMonthly={Boolean(report.isMonthly)}
        initialFrom={period.from ?? today}
        initialTo={period.to ?? today}
        today={today}
        onApply={onChange}
      />
    </>
  );
}

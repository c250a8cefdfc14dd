import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportType } from '@/api/schema';
import { Icon, IconTile, SegmentedControl, Text, Touchable } from '@/components/ui';

import type { ReportDefinition } from './reportTypes';

interface ReportTypeTabsProps {
  reports: readonly ReportDefinition[];
  value: ReportType;
  onChange: (type: ReportType) => void;
}

const MAX_SEGMENT_COUNT = 3;

export function ReportTypeTabs({ reports, value, onChange }: ReportTypeTabsProps): ReactElement {
  if (reports.length <= MAX_SEGMENT_COUNT) {
    const options = reports.map(({ type, label }) => ({ value: type, label }));
    return <SegmentedControl options={options} value={value} onChange={onChange} />;
  }
  return (
    <View accessibilityRole="tablist" className="flex-row">
      {reports.map(({ type, label, icon, tone }) => {
        const isSelected = type === value;
        return (
          <Touchable
            key={type}
            haptic
            accessibilityRole="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => onChange(type)}
            className="grow min-[380px]:basis-0 items-center gap-1"
          >
            {isSelected ? (
              <View className="h-11 w-11 items-center justify-center rounded-[14px] bg-accent">
                <Icon name={icon} size={22} color="onAccent" />
              </View>
            ) : (
              <IconTile icon={icon} tone={tone} size={44} />
            )}
            <Text variant="micro" maxFontSizeMultiplier={1.1} color={isSelected ? 'text' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

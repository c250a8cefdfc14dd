import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { DocumentFormat } from '@/api/schema';
import { Banner, Button, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { ReportSelection } from '@/hooks/useReports';

import { useReportExport } from './useReportExport';

const formatLabels: Record<DocumentFormat, string> = { pdf: 'PDF', xlsx: 'Excel file' };

export function ExportFooter({ selection }: { selection: ReportSelection }): ReactElement {
  const { exportReport, cancelExport, activeFormat, errorMessage } = useReportExport(selection);
  const { colors } = useTheme();

  if (activeFormat) {
    return (
      <View className="min-h-[52px] flex-row items-center gap-3">
        <ActivityIndicator color={colors.accentText} />
        <Text variant="label" accessibilityLiveRegion="polite" className="flex-1">
          {`Preparing the ${formatLabels[activeFormat]}…`}
        </Text>
        <Button label="Cancel" variant="secondary" size="small" onPress={cancelExport} />
      </View>
    );
  }
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <View className="flex-row gap-3">
        <Button
          label="Excel"
          accessibilityLabel="Export as Excel"
          icon="grid-outline"
          variant="secondary"
          onPress={() => exportReport('xlsx')}
        />
        <Button
          label="Export PDF"
          accessibilityLabel="Export as PDF"
          icon="share-outline"
          className="flex-1"
          onPress={() => exportReport('pdf')}
        />
      </View>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportPreview, ReportPreviewSection } from '@/api/schema';
import { Card, ListCard, ListRow, SectionHeader, Text } from '@/components/ui';
import { useCourse } from '@/hooks/useCourse';
import { formatCount, joinDetails } from '@/utils/text';

import { formatReportValue } from './formatReportValue';
import { ReportChartCard } from './ReportChartCard';

export function ReportPreviewView({ preview }: { preview: ReportPreview }): ReactElement {
  return (
    <>
      <FiguresCard preview={preview} />
      <ReportChartCard chart={preview.chart} />
      {preview.sections.map((section) => (
        <PreviewSection key={section.title} section={section} />
      ))}
    </>
  );
}

function FiguresCard({ preview }: { preview: ReportPreview }): ReactElement | null {
  const { currency } = useCourse();
  const [mainFigure, ...otherFigures] = preview.figures;
  if (!mainFigure) return null;
  return (
    <Card variant="hero">
      <View>
        <Text variant="caption">{mainFigure.label}</Text>
        <Text variant="display">{formatReportValue(mainFigure.value, currency)}</Text>
        <Text variant="caption">{joinDetails(...preview.scope)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-y-2.5">
        {otherFigures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label}: ${formatReportValue(value, currency)}`}
            className={otherFigures.length === 4 ? 'min-w-[25%] pr-2' : 'min-w-[33%] pr-2'}
          >
            <Text variant="caption">{label}</Text>
            <Text variant="strong">{formatReportValue(value, currency)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function PreviewSection({ section }: { section: ReportPreviewSection }): ReactElement {
  const { currency } = useCourse();
  const remainingRowCount = section.rowCount - section.rows.length;
  return (
    <>
      <SectionHeader title={section.title} value={formatReportValue(section.total, currency)} />
      <ListCard>
        {section.rows.map(({ title, details, result, isVoided }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={joinDetails(...details)}
            value={formatReportValue(result, currency)}
            valueColor={result.tone === 'neutral' ? 'text' : result.tone}
            valueCaption={isVoided ? 'voided' : undefined}
            isStruck={isVoided}
          />
        ))}
        {remainingRowCount > 0 && (
          <Text variant="caption" align="center" className="py-3.5">
            {`${formatCount(remainingRowCount, 'more row')} in the file`}
          </Text>
        )}
      </ListCard>
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportChart, ReportPreview, ReportPreviewSection, ReportValue } from '@/api/schema';
import { BarChart, Card, ListCard, ListRow, SectionHeader, Text } from '@/components/ui';
import { useCourse } from '@/hooks/useCourse';
import { formatMoney, type Currency } from '@/utils/money';
import { formatRoundedPercent } from '@/utils/percent';
import { formatScore } from '@/utils/score';
import { formatCount, joinDetails } from '@/utils/text';

function formatValue({ kind, number }: ReportValue, currency: Currency): string {
  switch (kind) {
    case 'amount':
      return formatMoney(number, currency, { keepZeroFraction: true });
    case 'percent':
      return formatRoundedPercent(number);
    case 'score':
      return formatScore(number);
    case 'count':
      return number.toLocaleString();
    case 'empty':
      return '–';
  }
}

export function ReportPreviewView({ preview }: { preview: ReportPreview }): ReactElement {
  return (
    <>
      <FiguresCard preview={preview} />
      <ChartCard chart={preview.chart} />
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
        <Text variant="display">{formatValue(mainFigure.value, currency)}</Text>
        <Text variant="caption">{joinDetails(...preview.scope)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-y-2.5">
        {otherFigures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            accessibilityLabel={`${label}: ${formatValue(value, currency)}`}
            className={otherFigures.length === 4 ? 'min-w-[25%] pr-2' : 'min-w-[33%] pr-2'}
          >
            <Text variant="caption">{label}</Text>
            <Text variant="strong">{formatValue(value, currency)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Draws nothing for fewer than two bars, which compare nothing. */
function ChartCard({ chart }: { chart: ReportChart }): ReactElement | null {
  const { currency } = useCourse();
  const [firstBar, secondBar] = chart.bars;
  const visibleBars = chart.bars.filter(({ value }) => value.number !== 0);
  if (!firstBar || !secondBar || visibleBars.length === 0) return null;

  const descriptions = visibleBars.map(
    ({ label, value }) => `${label}: ${formatValue(value, currency)}`,
  );
  return (
    <Card variant="outlined">
      <SectionHeader title={chart.title} />
      <BarChart
        labels={chart.bars.map(({ label }) => label)}
        series={[{ label: chart.title, values: chart.bars.map(({ value }) => value.number) }]}
        formatValue={(number) =>
          firstBar.value.kind === 'amount'
            ? formatMoney(number, currency)
            : formatValue({ ...firstBar.value, number }, currency)
        }
        summary={`${chart.title}. ${descriptions.join(', ')}`}
        height={150}
      />
    </Card>
  );
}

function PreviewSection({ section }: { section: ReportPreviewSection }): ReactElement {
  const { currency } = useCourse();
  const remainingRowCount = section.rowCount - section.rows.length;
  return (
    <>
      <SectionHeader title={section.title} value={formatValue(section.total, currency)} />
      <ListCard>
        {section.rows.map(({ title, details, result, isVoided }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={joinDetails(...details)}
            value={formatValue(result, currency)}
            valueColor={result.tone}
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

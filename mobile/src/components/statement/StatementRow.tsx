import type { ReactElement } from 'react';

import type { StatementEntry, StatementEntryKind } from '@/api/schema';
import { type IconName, IconTile, ListRow, type Tone } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatShortDate } from '@/utils/dates';
import { paymentMethodIcons } from '@/utils/paymentMethods';
import { explainEntry, getEntryGroupName, getEntryTitle } from '@/utils/statement';
import { joinDetails } from '@/utils/text';

interface StatementRowProps {
  entry: StatementEntry;
  /** False where every row is about one group. */
  showsGroup?: boolean;
  onPress?: () => void;
}

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const appearances: Record<StatementEntryKind, Appearance> = {
  charge: { icon: 'receipt-outline', tone: 'danger' },
  adjustment: { icon: 'create-outline', tone: 'warning' },
  payment: { icon: 'cash-outline', tone: 'success' },
  openingCredit: { icon: 'wallet-outline', tone: 'success' },
  refund: { icon: 'arrow-undo-outline', tone: 'accent' },
  freeze: { icon: 'snow', tone: 'info' },
};

function getAppearance({ kind, adjustment, method, isVoided }: StatementEntry): Appearance {
  if (isVoided) return { icon: 'ban-outline', tone: 'neutral' };
  if (adjustment?.kind === 'freeze') return appearances.freeze;
  if (kind === 'payment' && method) return { icon: paymentMethodIcons[method], tone: 'success' };
  return appearances[kind];
}

/** One entry of a statement, with the balance after it. */
export function StatementRow({
  entry,
  showsGroup = true,
  onPress,
}: StatementRowProps): ReactElement {
  const { currency, formatMoney, describeBalance } = useMoney();
  const today = useToday();
  const groupName = showsGroup && getEntryGroupName(entry);
  const explanation = explainEntry(entry, currency);
  const rowProps = {
    leading: <IconTile {...getAppearance(entry)} />,
    title: getEntryTitle(entry),
    onPress,
  };
  if (entry.kind === 'freeze') {
    return <ListRow {...rowProps} subtitle={joinDetails(groupName, explanation)} />;
  }

  const { adjustment } = entry;
  const change =
    adjustment &&
    `${formatMoney(adjustment.amountBeforeMinor)} to ${formatMoney(adjustment.amountAfterMinor)}`;
  const date = formatShortDate(entry.date, today);
  const context = groupName ? [joinDetails(date, groupName), change] : [joinDetails(date, change)];
  // The explanation shares a line only with the date, so that it does not break in the middle.
  const needsOwnLine = Boolean(groupName || change || entry.note || entry.breakdown?.proration);
  const subtitle = [...context, explanation].filter(Boolean).join(needsOwnLine ? '\n' : ' · ');
  const { amount, word } = describeBalance(entry.balanceMinor);
  const balance = { owes: `owes ${amount}`, credit: `${amount} credit`, settled: word }[word];
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      subtitleLineCount={8}
      value={formatMoney(entry.amountMinor)}
      valueColor={entry.amountMinor < 0 ? 'success' : 'text'}
      valueCaption={entry.isVoided ? 'voided' : balance}
      isStruck={entry.isVoided}
    />
  );
}

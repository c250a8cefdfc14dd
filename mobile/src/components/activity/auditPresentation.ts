import type { AuditLog, AuditValue } from '@/api/schema';
import type { IconName, Tone } from '@/components/ui';
import { formatBalance } from '@/utils/balance';
import { formatMonth, formatShortDate } from '@/utils/dates';
import { type Currency, formatMoney } from '@/utils/money';
import { formatPercent } from '@/utils/percent';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const appearancesByEntity: Record<string, Appearance> = {
  payment: { icon: 'cash-outline', tone: 'success' },
  refund: { icon: 'arrow-undo-outline', tone: 'warning' },
  lesson: { icon: 'calendar-outline', tone: 'info' },
  payout: { icon: 'wallet-outline', tone: 'warning' },
  salaryTerms: { icon: 'wallet-outline', tone: 'accent' },
  charge: { icon: 'receipt-outline', tone: 'accent' },
  frozenMonth: { icon: 'snow-outline', tone: 'info' },
  enrollment: { icon: 'people-outline', tone: 'info' },
  student: { icon: 'person-outline', tone: 'info' },
  group: { icon: 'albums-outline', tone: 'accent' },
  membership: { icon: 'school-outline', tone: 'info' },
  accessCode: { icon: 'key-outline', tone: 'warning' },
};

/** `action` has the form entity.verb. */
export function getActionAppearance(action: string): Appearance {
  const [entity = '', verb] = action.split('.');
  if (verb === 'void') return { icon: 'ban-outline', tone: 'danger' };
  return appearancesByEntity[entity] ?? { icon: 'settings-outline', tone: 'neutral' };
}

/** Returns the screen of the student, staff member or group that the change concerns. */
export function getSubjectPath({ student, member, group }: AuditLog): string | undefined {
  if (student) return `/admin/students/${student.id}`;
  if (member) return `/admin/teachers/${member.id}`;
  return group && `/admin/groups/${group.id}`;
}

export function formatAuditValue({ kind, text }: AuditValue, currency: Currency): string {
  switch (kind) {
    case 'amount':
      return formatMoney(Number(text), currency);
    case 'balance':
      return formatBalance(Number(text), currency);
    case 'percent':
      return formatPercent(Number(text));
    case 'date':
      return formatShortDate(text);
    case 'month':
      return formatMonth(text);
    case 'text':
      return text;
  }
}

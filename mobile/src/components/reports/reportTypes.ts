import type { ReportType } from '@/api/schema';
import type { IconName, Tone } from '@/components/ui';

export interface ReportDefinition {
  type: ReportType;
  label: string;
  icon: IconName;
  tone: Tone;
  /** The report covers whole months only. */
  isMonthly?: boolean;
  /** The report can cover all months, and does so until a period is chosen. */
  isPeriodOptional?: boolean;
  emptyTitle: string;
}

type ReportDefinitions = readonly [ReportDefinition, ...ReportDefinition[]];

export const teacherReports: ReportDefinitions = [
  {
    type: 'attendance',
    label: 'Attendance',
    icon: 'checkbox',
    tone: 'info',
    emptyTitle: 'No finished lessons in this period',
  },
  {
    type: 'grades',
    label: 'Grades',
    icon: 'ribbon',
    tone: 'accent',
    emptyTitle: 'No grades in this period',
  },
];

export const adminReports: ReportDefinitions = [
  {
    type: 'payments',
    label: 'Payments',
    icon: 'cash',
    tone: 'success',
    emptyTitle: 'No payments in this period',
  },
  {
    type: 'debts',
    label: 'Debts',
    icon: 'receipt',
    tone: 'danger',
    isMonthly: true,
    isPeriodOptional: true,
    emptyTitle: 'No debts in this period',
  },
  {
    type: 'salaries',
    label: 'Salaries',
    icon: 'wallet',
    tone: 'warning',
    isMonthly: true,
    emptyTitle: 'No salaries in this period',
  },
  ...teacherReports,
];

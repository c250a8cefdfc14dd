import { useState, type ReactElement } from 'react';

import { GroupPicker } from '@/components/groups/GroupPicker';
import {
  EmptyState,
  FieldRow,
  PickerBox,
  QueryView,
  Screen,
  SkeletonCard,
  SkeletonList,
  useDisclosure,
} from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useIsAdmin } from '@/hooks/useCourse';
import { useGroupOptions } from '@/hooks/useGroups';
import { useReportPreview } from '@/hooks/useReports';

import { ExportFooter } from './ExportFooter';
import { PeriodField } from './PeriodField';
import { getMonthsPeriod, resolvePeriod } from './periods';
import { ReportPreviewView } from './ReportPreviewView';
import { adminReports, teacherReports } from './reportTypes';
import { ReportTypeTabs } from './ReportTypeTabs';

interface ReportsScreenProps {
  /** The initial selection. It comes from a link, so a value may be invalid. */
  link: { type?: string; groupId?: string; month?: string };
}

const monthPattern = /^20\d\d-(0[1-9]|1[0-2])$/;

export function ReportsScreen({ link }: ReportsScreenProps): ReactElement {
  const today = useToday();
  const isAdmin = useIsAdmin();
  const groupPicker = useDisclosure();
  const [chosenType, setChosenType] = useState(link.type);
  const [groupId, setGroupId] = useState(link.groupId || undefined);
  const [chosenPeriod, setChosenPeriod] = useState(
    link.month && monthPattern.test(link.month) ? getMonthsPeriod(link.month) : undefined,
  );

  const reports = isAdmin ? adminReports : teacherReports;
  const report = reports.find(({ type }) => type === chosenType) ?? reports[0];
  const period = resolvePeriod(report, chosenPeriod, today);
  const selection = { type: report.type, ...period, groupId };
  const query = useReportPreview(selection);

  const allGroupsLabel = isAdmin ? 'All groups' : 'All my groups';
  const selectedGroup = useGroupOptions().data?.find(({ id }) => id === groupId);

  return (
    <Screen
      title="Reports"
      onRefresh={query.refetch}
      offlineMessage="You are offline. Connect to export reports."
      footer={<ExportFooter selection={selection} />}
    >
      <ReportTypeTabs reports={reports} value={report.type} onChange={setChosenType} />
      <FieldRow>
        <PeriodField report={report} period={period} onChange={setChosenPeriod} />
        <PickerBox
          label="Group"
          value={groupId ? (selectedGroup?.name ?? 'One group') : allGroupsLabel}
          onPress={groupPicker.open}
        />
      </FieldRow>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={190} />
            <SkeletonList rowCount={4} />
          </>
        }
      >
        {(preview) =>
          preview.sections.length > 0 ? (
            <ReportPreviewView preview={preview} />
          ) : (
            <EmptyState
              icon={report.icon}
              tone={report.tone}
              title={report.emptyTitle}
              message={groupId ? 'Choose another period or group.' : 'Choose another period.'}
            />
          )
        }
      </QueryView>
      <GroupPicker
        isOpen={groupPicker.isOpen}
        onClose={groupPicker.close}
        selectedId={groupId}
        noneLabel={allGroupsLabel}
        onSelect={(group) => setGroupId(group?.id)}
      />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Dashboard } from '@/api/schema';
import { SyncBanner } from '@/components/lessonSync/SyncBanner';
import {
  Banner,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  SkeletonCard,
  SkeletonList,
  StatTile,
} from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useCourse } from '@/hooks/useCourse';
import { useMoney } from '@/hooks/useMoney';
import { formatLongDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { CashHeroCard } from './CashHeroCard';
import { OverdueLessons, TodayLessons } from './DashboardLessons';
import { SetupSteps } from './SetupSteps';
import { Shortcuts } from './Shortcuts';

export function DashboardScreen(): ReactElement {
  const course = useCourse();
  const today = useToday();
  const query = useApi().useQuery('get', '/dashboard', {}, { meta: { persist: true } });
  return (
    <Screen
      variant="tab"
      eyebrow={formatLongDate(today)}
      title={course.name}
      onRefresh={query.refetch}
      actions={
        query.data?.setup.hasStudent && (
          <IconButton
            icon="search"
            label="Search students"
            onPress={() => router.navigate('/admin/students?focus=search')}
          />
        )
      }
    >
      <SyncBanner />
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => <DashboardContent dashboard={dashboard} />}
      </QueryView>
    </Screen>
  );
}

function DashboardContent({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { setup } = dashboard;
  return (
    <>
      {!setup.hasGroup && (
        <EmptyState
          icon="albums"
          title="Create your first group"
          message="Give it a fee and weekly times. Lessons and monthly charges follow on their own."
          action={{
            label: 'Create group',
            icon: 'add',
            onPress: () => router.push('/admin/groups/new'),
          }}
        />
      )}
      {!setup.hasPayment && <SetupSteps setup={setup} />}
      {(setup.hasGroup || setup.hasStudent) && <CourseOverview dashboard={dashboard} />}
    </>
  );
}

function CourseOverview({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { formatMoney } = useMoney();
  const { debt, salaries, unscheduledGroupCount } = dashboard;
  return (
    <>
      <CashHeroCard cash={dashboard.cash} date={dashboard.date} />
      <View className="flex-row gap-3">
        <StatTile
          label="Total debt"
          value={formatMoney(debt.amountMinor)}
          color={debt.amountMinor > 0 ? 'danger' : 'text'}
          caption={formatCount(debt.studentCount, 'student')}
          onPress={() => router.navigate('/admin/finance?section=debts')}
        />
        <StatTile
          label="Salaries to pay"
          value={formatMoney(salaries.amountMinor)}
          caption={formatCount(salaries.teacherCount, 'teacher')}
          onPress={() => router.navigate('/admin/finance?section=salaries')}
        />
      </View>
      <Shortcuts />
      {unscheduledGroupCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unscheduledGroupCount, 'group has', 'groups have')} no schedule`}
          onPress={() => router.navigate('/admin/groups?filter=noSchedule')}
        />
      )}
      <TodayLessons lessons={dashboard.todayLessons} />
      <OverdueLessons lessons={dashboard.overdueLessons} />
    </>
  );
}

function DashboardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={170} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <SkeletonCard height={96} />
        </View>
        <View className="flex-1">
          <SkeletonCard height={96} />
        </View>
      </View>
      <SkeletonList />
    </>
  );
}

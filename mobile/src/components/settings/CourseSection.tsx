import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useSessionStore } from '@/contexts/SessionContext';
import { useCourse, useIsAdmin } from '@/hooks/useCourse';
import { joinDetails } from '@/utils/text';
import { formatTimeZoneCity } from '@/utils/timeZones';

export function CourseSection(): ReactElement {
  const store = useSessionStore();
  const course = useCourse();
  const isAdmin = useIsAdmin();

  return (
    <>
      <SectionHeader title={course.name} />
      <ListCard>
        {isAdmin && (
          <ListRow
            title="Course details"
            subtitle={joinDetails(
              course.currency.code,
              `${formatTimeZoneCity(course.timeZone)} time`,
            )}
            leading={<IconTile icon="school-outline" tone="accent" />}
            hasChevron
            onPress={() => router.push('/admin/course')}
          />
        )}
        {isAdmin && (
          <ListRow
            title="Access codes"
            subtitle="See last use, and revoke"
            leading={<IconTile icon="key-outline" tone="warning" />}
            hasChevron
            onPress={() => router.push('/admin/codes')}
          />
        )}
        <ListRow
          title="Switch course"
          subtitle="Open another, or create one"
          leading={<IconTile icon="swap-horizontal-outline" tone="info" />}
          hasChevron
          onPress={() => void store.closeCourse()}
        />
      </ListCard>
    </>
  );
}

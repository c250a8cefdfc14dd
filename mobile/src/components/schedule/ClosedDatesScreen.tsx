import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { ClosedRange } from '@/api/schema';
import {
  Button,
  EmptyState,
  IconTile,
  ListRow,
  ListScreen,
  TextButton,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useClosedRanges } from '@/hooks/useSchedule';
import { formatDateRange } from '@/utils/dates';
import { formatCount } from '@/utils/text';

export function ClosedDatesScreen(): ReactElement {
  const today = useToday();
  const toast = useToast();
  const confirm = useConfirm();
  const query = useClosedRanges();
  const deletion = useApi().useMutation('delete', '/closed-ranges/{id}', {
    onSuccess: () => toast.showSuccess('Dates reopened'),
    onError: (error) => toast.showError(getErrorMessage(error)),
  });

  async function reopenDates({ id, title, cancelledLessonCount }: ClosedRange): Promise<void> {
    const isConfirmed = await confirm({
      title: `Reopen ${title}?`,
      message: `This puts ${formatCount(cancelledLessonCount, 'lesson')} back on the schedule.`,
      confirmLabel: 'Reopen dates',
    });
    if (isConfirmed) deletion.mutate({ params: { path: { id } } });
  }

  return (
    <ListScreen
      title="Closed dates"
      footer={
        <Button
          label="Close dates"
          icon="add"
          onPress={() => router.push('/admin/closed-dates/new')}
        />
      }
      query={query}
      items={query.data?.items}
      keyExtractor={(range) => range.id}
      getSectionTitle={(range) => (range.lastDate < today ? 'Past' : 'Current and coming')}
      renderItem={(range) => (
        <ListRow
          title={range.title}
          subtitle={`${formatDateRange(range.firstDate, range.lastDate)}\n${formatCount(range.cancelledLessonCount, 'lesson')} cancelled`}
          leading={<IconTile icon="sunny" tone="warning" />}
          trailing={
            <TextButton
              label="Reopen"
              accessibilityLabel={`Reopen ${range.title}`}
              disabled={deletion.isPending}
              onPress={() => void reopenDates(range)}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon="sunny"
          title="No closed dates"
          message="Close the course for a holiday to cancel all of its lessons at once. Fees stay the same."
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { NotificationSettings, ReminderLeadMinutes } from '@/api/schema';
import {
  IconTile,
  ListCard,
  QueryView,
  SectionHeader,
  SegmentedControl,
  SkeletonList,
  SwitchRow,
  Text,
  useToast,
} from '@/components/ui';
import { useIsAdmin } from '@/hooks/useCourse';
import { useNotificationSettings, usePreferencesUpdate } from '@/hooks/useNotificationSettings';

import { PermissionBanner } from './PermissionBanner';

const leadTimeOptions = ([15, 30, 60] satisfies ReminderLeadMinutes[]).map((minutes) => ({
  value: minutes,
  label: `${minutes} min`,
}));

export function NotificationSection(): ReactElement {
  const query = useNotificationSettings();
  return (
    <>
      <SectionHeader title="Notifications" />
      <PermissionBanner />
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(settings) => <PreferenceRows settings={settings} />}
      </QueryView>
    </>
  );
}

function PreferenceRows({ settings }: { settings: NotificationSettings }): ReactElement {
  const toast = useToast();
  const isAdmin = useIsAdmin();
  const { pendingPreferences, savePreferences } = usePreferencesUpdate((error) =>
    toast.showError(getErrorMessage(error)),
  );
  const preferences = pendingPreferences ?? settings.preferences;

  return (
    <ListCard>
      <View>
        <SwitchRow
          title="Lesson reminders"
          subtitle={isAdmin ? 'For the lessons you teach' : 'Before each lesson'}
          leading={<IconTile icon="alarm-outline" tone="accent" />}
          value={preferences.remindersEnabled}
          onChange={(remindersEnabled) => savePreferences({ ...preferences, remindersEnabled })}
        />
        {preferences.remindersEnabled && (
          <View className="gap-2 pb-3.5">
            <Text variant="caption">How long before</Text>
            <SegmentedControl
              options={leadTimeOptions}
              value={preferences.leadMinutes}
              onChange={(leadMinutes) => savePreferences({ ...preferences, leadMinutes })}
            />
          </View>
        )}
      </View>
      <SwitchRow
        title="Schedule changes"
        subtitle={
          settings.delivery === 'push'
            ? 'Cancelled and moved lessons'
            : 'Cancelled and moved lessons, shown in the app'
        }
        leading={<IconTile icon="calendar-outline" tone="success" />}
        value={preferences.changesEnabled}
        onChange={(changesEnabled) => savePreferences({ ...preferences, changesEnabled })}
      />
    </ListCard>
  );
}

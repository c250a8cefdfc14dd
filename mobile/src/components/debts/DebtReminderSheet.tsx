import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { DebtReminder } from '@/api/schema';
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Sheet,
  SkeletonList,
  Text,
  useToast,
} from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useCourse } from '@/hooks/useCourse';
import { useDebtReminder } from '@/hooks/useDebtReminder';
import { buildReminderMessage, describeLastReminder } from '@/utils/debtReminder';
import { joinDetails } from '@/utils/text';

import { usePhoneLinks } from './usePhoneLinks';

interface DebtReminderSheetProps {
  /** The sheet is open while this is set. */
  studentId: string | undefined;
  onClose: () => void;
}

export function DebtReminderSheet({ studentId, onClose }: DebtReminderSheetProps): ReactElement {
  // The content stays while the sheet slides out.
  const [lastStudentId, setLastStudentId] = useState(studentId);
  if (studentId !== undefined && studentId !== lastStudentId) setLastStudentId(studentId);
  return (
    <Sheet isOpen={studentId !== undefined} onClose={onClose} title="Send a reminder">
      {lastStudentId && <ReminderContent studentId={lastStudentId} onSent={onClose} />}
    </Sheet>
  );
}

function ReminderContent({
  studentId,
  onSent,
}: {
  studentId: string;
  onSent: () => void;
}): ReactElement {
  const { query, recordReminder } = useDebtReminder(studentId);
  const toast = useToast();

  const handleSent = (): void => {
    recordReminder().catch(() => toast.showError("Couldn't save the date of this reminder"));
    onSent();
  };

  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={4} />}>
      {(reminder) =>
        reminder.amountMinor > 0 ? (
          <ReminderActions reminder={reminder} onSent={handleSent} />
        ) : (
          <Banner tone="success" message={`${reminder.student.name} owes nothing`} />
        )
      }
    </QueryView>
  );
}

function ReminderActions({
  reminder,
  onSent,
}: {
  reminder: DebtReminder;
  onSent: () => void;
}): ReactElement {
  const today = useToday();
  const message = buildReminderMessage(reminder, useCourse(), today);
  const { sharing } = useServices();
  const { startCall, composeText } = usePhoneLinks();
  const toast = useToast();
  const contacts = [
    { role: 'Parent', name: reminder.parentName || 'Parent', phone: reminder.parentPhone },
    { role: 'Student', name: reminder.student.name, phone: reminder.phone },
  ].filter((contact) => contact.phone !== '');

  const sendText = async (phone: string): Promise<void> => {
    if (await composeText(phone, message)) onSent();
  };
  const shareMessage = (): void => {
    sharing.shareText(message).then(onSent, () => toast.showError("Couldn't open the share sheet"));
  };

  return (
    <>
      <Card variant="outlined">
        <Text>{message}</Text>
        <Text variant="caption">
          {describeLastReminder(reminder.lastRemindedOn, today) ?? 'Not reminded yet'}
        </Text>
      </Card>
      {contacts.length > 0 && (
        <ListCard>
          {contacts.map(({ role, name, phone }) => (
            <ListRow
              key={role}
              title={name}
              subtitle={joinDetails(name !== role && role, phone)}
              trailing={
                <View className="flex-row gap-2">
                  <IconButton
                    icon="call-outline"
                    label={`Call ${name}`}
                    onPress={() => void startCall(phone)}
                  />
                  <IconButton
                    icon="chatbubble-outline"
                    label={`Text ${name}`}
                    onPress={() => void sendText(phone)}
                  />
                </View>
              }
            />
          ))}
        </ListCard>
      )}
      <Button label="Share message" icon="share-outline" onPress={shareMessage} />
    </>
  );
}

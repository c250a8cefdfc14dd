import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { DashboardSetup } from '@/api/schema';
import {
  ActionSheet,
  Badge,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  useDisclosure,
} from '@/components/ui';

/** The steps of a new course that follow its first group. */
export function SetupSteps({ setup }: { setup: DashboardSetup }): ReactElement {
  const studentSheet = useDisclosure();
  const steps = [
    {
      title: 'Invite your teachers',
      subtitle: 'They sign in with Google',
      icon: 'school-outline',
      tone: 'info',
      isDone: setup.hasTeacher,
      onPress: () => router.push('/admin/teachers/new'),
    },
    {
      title: 'Bring in your students',
      subtitle: 'From Excel, or one by one',
      icon: 'cloud-upload-outline',
      tone: 'success',
      isDone: setup.hasStudent,
      onPress: studentSheet.open,
    },
    {
      title: 'Take a first payment',
      subtitle: 'With a receipt to share',
      icon: 'cash-outline',
      tone: 'warning',
      isDone: setup.hasPayment,
      onPress: () => router.push('/admin/payments/new'),
    },
  ] as const;

  return (
    <>
      <SectionHeader title={setup.hasGroup ? 'Next steps' : 'Then'} />
      <ListCard>
        {steps.map(({ icon, tone, isDone, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={isDone && <Badge label="Done" tone="success" icon="checkmark" />}
            hasChevron={!isDone}
          />
        ))}
      </ListCard>
      <ActionSheet
        isOpen={studentSheet.isOpen}
        onClose={studentSheet.close}
        title="Bring in your students"
        actions={[
          {
            label: 'Import a file',
            description: 'Excel or CSV, with opening balances',
            icon: 'cloud-upload-outline',
            onPress: () => router.push('/admin/import'),
          },
          {
            label: 'Add one student',
            description: 'Name, phone and groups',
            icon: 'person-add-outline',
            onPress: () => router.push('/admin/students/new'),
          },
        ]}
      />
    </>
  );
}

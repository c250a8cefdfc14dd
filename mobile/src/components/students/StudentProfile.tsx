import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StudentDetail } from '@/api/schema';
import { usePhoneLinks } from '@/components/debts/usePhoneLinks';
import { ActionSheet, Avatar, Banner, IconButton, Text, useDisclosure } from '@/components/ui';
import { isOpenEnrollment } from '@/utils/enrollments';
import { formatPercent } from '@/utils/percent';
import { joinDetails } from '@/utils/text';

/** The student's name and groups, and the button that calls them or their parent. */
export function StudentProfile({ student }: { student: StudentDetail }): ReactElement {
  const { startCall } = usePhoneLinks();
  const sheet = useDisclosure();
  const calls = [
    { label: `Call ${student.fullName}`, role: 'Student', phone: student.phone },
    { label: `Call ${student.parentName || 'parent'}`, role: 'Parent', phone: student.parentPhone },
  ]
    .filter(({ phone }) => phone !== '')
    .map(({ label, role, phone }) => ({
      label,
      description: joinDetails(role, phone),
      icon: 'call-outline' as const,
      onPress: () => void startCall(phone),
    }));
  const onlyCall = calls.length === 1 ? calls[0] : undefined;
  const isNameLong = student.fullName.length > 24;
  const groupNames = student.enrollments.filter(isOpenEnrollment).map(({ group }) => group.name);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={student.fullName} size={60} />
        <View className="flex-1">
          <Text variant={isNameLong ? 'section' : 'heading'} accessibilityRole="header">
            {student.fullName}
          </Text>
          <Text variant="caption">
            {joinDetails(
              joinDetails(...groupNames) || 'No group',
              student.discountBasisPoints > 0 &&
                `${formatPercent(student.discountBasisPoints)} discount`,
            )}
          </Text>
        </View>
        {calls.length > 0 && (
          <IconButton
            icon="call-outline"
            label={onlyCall?.label ?? 'Call student or parent'}
            onPress={onlyCall?.onPress ?? sheet.open}
          />
        )}
      </View>
      {!student.isActive && (
        <Banner
          tone="warning"
          icon="archive"
          message="This student is archived"
          action={{
            label: 'Restore',
            onPress: () => router.push(`/admin/students/${student.id}/archive`),
          }}
        />
      )}
      <ActionSheet isOpen={sheet.isOpen} onClose={sheet.close} title="Call" actions={calls} />
    </>
  );
}

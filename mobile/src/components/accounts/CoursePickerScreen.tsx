import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CourseMembership } from '@/api/schema';
import {
  ActionSheet,
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SkeletonList,
  Text,
  useDisclosure,
} from '@/components/ui';
import { useSessionStore } from '@/contexts/SessionContext';
import { useAccount } from '@/hooks/useCourse';
import { useMemberships } from '@/hooks/useCourses';

import { InterruptionBanner } from './InterruptionBanner';
import { roleLabels } from './roleLabels';
import { useAccountActions } from './useAccountActions';

function openCreateCourse(): void {
  router.push('/courses/new');
}

export function CoursePickerScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const store = useSessionStore();
  const account = useAccount();
  const query = useMemberships();
  const accountSheet = useDisclosure();
  const { signOut, deleteAccount } = useAccountActions();
  const hasCourses = Boolean(query.data?.items.length);

  function renderMembership(membership: CourseMembership): ReactElement {
    return (
      <ListRow
        key={membership.course.id}
        title={membership.course.name}
        subtitle={roleLabels[membership.role]}
        leading={<Avatar name={membership.course.name} size={48} />}
        hasChevron
        onPress={() => void store.openCourse(membership, query.dataUpdatedAt)}
      />
    );
  }

  return (
    <Screen
      variant="tab"
      eyebrow={account.name}
      title="Your courses"
      actions={<IconButton icon="person-outline" label="Account" onPress={accountSheet.open} />}
      onRefresh={query.refetch}
      footer={
        hasCourses && (
          <View style={{ paddingBottom: insets.bottom }}>
            <Button label="Create course" icon="add" onPress={openCreateCourse} />
          </View>
        )
      }
    >
      <InterruptionBanner />
      <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <ListCard>{items.map(renderMembership)}</ListCard>
          ) : (
            <EmptyState
              icon="school"
              title="No courses yet"
              message="Set up your course to manage its groups, payments and salaries."
              action={{ label: 'Create course', icon: 'add', onPress: openCreateCourse }}
            />
          )
        }
      </QueryView>
      <Text variant="caption" align="center" className="px-4">
        Teaching somewhere? Ask its admin to invite {account.email}, and it will appear here.
      </Text>
      <ActionSheet
        isOpen={accountSheet.isOpen}
        onClose={accountSheet.close}
        title={account.name}
        subtitle={account.email}
        actions={[
          { label: 'Sign out', icon: 'log-out-outline', onPress: signOut },
          {
            label: 'Delete account',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: deleteAccount,
          },
        ]}
      />
    </Screen>
  );
}

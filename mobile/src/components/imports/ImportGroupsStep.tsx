import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { ImportGroupMatch, NamedReference } from '@/api/schema';
import { GroupPicker } from '@/components/groups/GroupPicker';
import { Banner, Button, IconTile, ListRow, ListScreen, useDisclosure } from '@/components/ui';
import { formatCount, formatList, joinDetails } from '@/utils/text';

import type { ImportStepProps } from './types';

function describeMatch({ isResolved, groups }: ImportGroupMatch): string {
  if (!isResolved) return 'No such group';
  return groups.length > 0
    ? `Joins ${formatList(groups.map(({ name }) => name))}`
    : 'Without a group';
}

export function ImportGroupsStep({
  preview,
  options,
  isRefreshing,
  progress,
  onChangeOptions,
  onBack,
  onContinue,
}: ImportStepProps & { onContinue: () => void }): ReactElement {
  const picker = useDisclosure();
  const [selected, setSelected] = useState<ImportGroupMatch>();
  const choices = options.groupChoices ?? [];
  const unresolvedCount = preview.groupMatches.filter(({ isResolved }) => !isResolved).length;
  // A name stays at the top once the admin has matched it, so that the rows do not jump.
  const needsChoice = ({ name, isResolved }: ImportGroupMatch): boolean =>
    !isResolved || choices.some((choice) => choice.name === name);
  const matches = [
    ...preview.groupMatches.filter(needsChoice),
    ...preview.groupMatches.filter((match) => !needsChoice(match)),
  ];

  const chooseGroup = (group: NamedReference | undefined): void => {
    if (!selected) return;
    const otherChoices = choices.filter(({ name }) => name !== selected.name);
    onChangeOptions({
      groupChoices: [...otherChoices, { name: selected.name, groupId: group?.id }],
    });
  };

  return (
    <ListScreen
      title="Match the groups"
      eyebrow={progress}
      onBack={onBack}
      header={
        unresolvedCount > 0 ? (
          <Banner
            tone="warning"
            title={`${formatCount(unresolvedCount, 'name')} to match`}
            message="Choose one of your groups for each, or import those students without a group."
          />
        ) : (
          <Banner tone="success" message="Every group name is matched" />
        )
      }
      items={matches}
      keyExtractor={({ name }) => name}
      renderItem={(match) => (
        <ListRow
          leading={
            <IconTile
              icon={match.isResolved ? 'checkmark' : 'help'}
              tone={match.isResolved ? 'success' : 'warning'}
            />
          }
          title={match.name}
          subtitle={joinDetails(formatCount(match.rowCount, 'row'), describeMatch(match))}
          value={match.isResolved ? 'Change' : 'Choose'}
          valueColor="accent"
          onPress={() => {
            setSelected(match);
            picker.open();
          }}
        />
      )}
      listFooter={
        <Button
          label="Create a group"
          icon="add"
          variant="secondary"
          onPress={() => router.push('/admin/groups/new')}
        />
      }
      footer={<Button label="Continue" isLoading={isRefreshing} onPress={onContinue} />}
    >
      <GroupPicker
        isOpen={picker.isOpen}
        title={`“${selected?.name}” is`}
        noneLabel="Import without a group"
        selectedId={selected?.isResolved ? selected.groups[0]?.id : ''}
        onSelect={chooseGroup}
        onClose={picker.close}
      />
    </ListScreen>
  );
}

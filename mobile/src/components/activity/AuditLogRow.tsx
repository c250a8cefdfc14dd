import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AuditChange, AuditLog } from '@/api/schema';
import { Icon, IconTile, ListRow, Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { joinDetails } from '@/utils/text';

import { formatAuditValue, getActionAppearance, getSubjectPath } from './auditPresentation';

export function AuditLogRow({ log }: { log: AuditLog }): ReactElement {
  const subjectName = (log.student ?? log.member ?? log.group)?.name;
  const subjectPath = getSubjectPath(log);
  return (
    <View>
      <ListRow
        leading={<IconTile {...getActionAppearance(log.action)} />}
        title={log.summary}
        subtitle={joinDetails(
          subjectName !== undefined && !log.summary.includes(subjectName) && subjectName,
          log.actor ? `by ${log.actor.name}` : 'Automatic',
          log.time,
        )}
        onPress={subjectPath === undefined ? undefined : () => router.push(subjectPath)}
      />
      {(log.changes.length > 0 || log.reason !== '') && (
        <View className="-mt-1 flex-row flex-wrap gap-x-3 gap-y-0.5 pb-3 pl-[52px]">
          {log.changes.map((change, index) => (
            <AuditChangeLine key={index} change={change} />
          ))}
          {log.reason !== '' && (
            <Text variant="caption" color="text" className="w-full">{`“${log.reason}”`}</Text>
          )}
        </View>
      )}
    </View>
  );
}

function AuditChangeLine({ change }: { change: AuditChange }): ReactElement {
  const { currency } = useMoney();
  const before = change.before && formatAuditValue(change.before, currency);
  const after = change.after && formatAuditValue(change.after, currency);
  const description = before ? `was ${before}, now ${after ?? 'removed'}` : after;
  return (
    <View
      accessible
      accessibilityLabel={`${change.label}: ${description}`}
      className="max-w-full flex-row flex-wrap items-center gap-x-1"
    >
      <Text variant="caption">{change.label}:</Text>
      {before !== undefined && (
        <Text variant="caption" isStruck={after === undefined}>
          {before}
        </Text>
      )}
      {before !== undefined && after !== undefined && (
        <Icon name="arrow-forward" size={12} color="muted" />
      )}
      {after !== undefined && (
        <Text variant="captionStrong" color="text" className="shrink">
          {after}
        </Text>
      )}
    </View>
  );
}

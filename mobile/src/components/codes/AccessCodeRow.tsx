import type { ReactElement } from 'react';

import type { AccessCodeSummary } from '@/api/schema';
import { IconTile, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { accessCodeKindLabels } from '@/utils/accessCode';
import { joinDetails } from '@/utils/text';

import { describeCodeUse, formatStudentNames } from './codeText';

const kindTiles = {
  student: { icon: 'school-outline', tone: 'info' },
  parent: { icon: 'people-outline', tone: 'success' },
} as const;

interface AccessCodeRowProps {
  code: AccessCodeSummary;
  /** Not called for a revoked code, which has no actions. */
  onPress: (code: AccessCodeSummary) => void;
}

export function AccessCodeRow({ code, onPress }: AccessCodeRowProps): ReactElement {
  const today = useToday();
  const isRevoked = code.revokedOn !== undefined;
  const { icon, tone } = kindTiles[code.kind];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={isRevoked ? 'neutral' : tone} />}
      title={formatStudentNames(code)}
      subtitle={joinDetails(accessCodeKindLabels[code.kind], describeCodeUse(code, today))}
      value={`••${code.suffix}`}
      valueColor="muted"
      isStruck={isRevoked}
      onPress={isRevoked ? undefined : () => onPress(code)}
    />
  );
}

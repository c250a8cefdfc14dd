import type { ReactElement } from 'react';

import type { SavedSplitLine } from '@/api/schema';
import { type Action, Card, SectionHeader } from '@/components/ui';
import { formatList } from '@/utils/text';

import { SplitLines } from './SplitLines';

interface SavedSplitCardProps {
  lines: SavedSplitLine[];
  subtitle: string;
  action?: Action;
}

function describeGroups(line: SavedSplitLine): string {
  return formatList(line.groupNames) || 'Other';
}

export function SavedSplitCard({
  lines,
  ...headerProps
}: SavedSplitCardProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Card variant="outlined">
      <SectionHeader title="Split" {...headerProps} />
      <SplitLines lines={lines} describeLine={describeGroups} />
    </Card>
  );
}

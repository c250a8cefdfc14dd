import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { Stat } from './StatRow';
import { Text } from './Text';

interface StatTileProps extends Stat {
  caption?: string;
  onPress?: () => void;
}

/** A card with one figure. It shares the width of its row with its siblings. */
export function StatTile({ label, value, color, caption, onPress }: StatTileProps): ReactElement {
  return (
    <Card onPress={onPress} className="flex-1">
      <View>
        <Text variant="caption">{label}</Text>
        <Text variant="figure" color={color}>
          {value}
        </Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      </View>
    </Card>
  );
}

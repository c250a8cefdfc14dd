import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PeriodNavigatorProps {
  label: string;
  /** Names the period in the buttons' accessibility labels, as in "Previous month". */
  unit?: string;
  /** An absent handler disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
  onPressLabel?: () => void;
}

export function PeriodNavigator({
  label,
  unit = 'month',
  onPrevious,
  onNext,
  onPressLabel,
}: PeriodNavigatorProps): ReactElement {
  const labelText = (
    <Text variant="section" align="center" aria-live="polite">
      {label}
    </Text>
  );
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={onPrevious}
        disabled={!onPrevious}
      />
      {onPressLabel ? (
        <Touchable onPress={onPressLabel} className="min-h-11 flex-1 justify-center">
          {labelText}
        </Touchable>
      ) : (
        <View className="flex-1">{labelText}</View>
      )}
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        onPress={onNext}
        disabled={!onNext}
      />
    </View>
  );
}

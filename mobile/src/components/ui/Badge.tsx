import type { ReactElement } from 'react';

import type { Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <TintedView tone={tone} className="flex-row items-center gap-1 rounded-full px-2.5 py-[3px]">
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text
        variant="captionStrong"
        color={tone}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 12 }}
      >
        {label}
      </Text>
    </TintedView>
  );
}

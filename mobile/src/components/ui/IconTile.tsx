import type { ReactElement } from 'react';

import type { Tone } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { TintedView } from './TintedView';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  return (
    <TintedView
      tone={tone}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.35 }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </TintedView>
  );
}

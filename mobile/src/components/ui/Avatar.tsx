import type { ReactElement } from 'react';

import type { Tone } from '@/theme/tokens';
import { getSeriesTone } from '@/theme/tones';
import { getInitials } from '@/utils/text';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone derived from `name`, so a person has one colour on every screen. */
  tone?: Tone;
  /** A circle stands for a person, and a tile for a group. */
  shape?: 'circle' | 'tile';
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return getSeriesTone(checksum);
}

export function Avatar({
  name,
  size = 40,
  tone = getNameTone(name),
  shape = 'circle',
}: AvatarProps): ReactElement {
  return (
    <TintedView
      tone={tone}
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * (shape === 'tile' ? 0.32 : 0.5) }}
    >
      <Text
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </TintedView>
  );
}

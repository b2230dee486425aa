import { type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { TintedTile } from './tinted-tile';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Widens the tile to line up with thumbnails in the same group. */
  width?: number;
}

export function IconTile({ icon, tone = 'accent', width }: IconTileProps) {
  return (
    <TintedTile tone={tone} width={width}>
      <Icon name={icon} size={18} color={tones[tone].color} />
    </TintedTile>
  );
}

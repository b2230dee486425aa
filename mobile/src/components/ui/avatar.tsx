import { getInitials } from '@deckroam/domain';

import { AppText } from './app-text';
import { TintedTile } from './tinted-tile';

export function Avatar({ name }: { name: string }) {
  return (
    <TintedTile tone="accent">
      <AppText variant="captionStrong" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </TintedTile>
  );
}

import { AppText } from './app-text';
import { TintedTile } from './tinted-tile';

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  return (
    <TintedTile tone="accent">
      <AppText variant="captionStrong" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </TintedTile>
  );
}

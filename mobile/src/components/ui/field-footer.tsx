import { AppText } from './app-text';
import { FieldError } from './field-error';

/** Shows a field's error, or else its hint. */
export function FieldFooter({ error, hint }: { error?: string; hint?: string }) {
  if (error) return <FieldError message={error} />;
  return hint ? (
    <AppText variant="caption" color="textMuted">
      {hint}
    </AppText>
  ) : null;
}

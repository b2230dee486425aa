import { AppText } from '@/components/ui/app-text';

/** The converter's own reason for a failure, selectable so that it can be passed on. */
export function ConverterMessage({ message }: { message: string | null }) {
  if (!message) return null;
  return (
    <AppText variant="caption" color="textMuted" selectable>
      Converter’s message: {message}
    </AppText>
  );
}

import type { TextFieldProps } from '@/components/ui/text-field';

/** By the name of the client's detail. */
export const KEYBOARD_PROPS: Record<string, Partial<TextFieldProps>> = {
  clientName: { autoCapitalize: 'words', autoCorrect: false },
  clientCompany: { autoCapitalize: 'words', autoCorrect: false },
  clientEmail: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
};

import { useDebounce } from 'use-debounce';

import { FieldError } from '@/components/ui/field-error';
import { TextField } from '@/components/ui/text-field';
import { type InviteeList, parseInviteeList } from '@/lib/admin/invitee-list';
import { formatCount } from '@/lib/format';

/** An address that is still being typed is not reported as invalid. */
const ERROR_DELAY_MS = 1_000;
const LISTED_ENTRY_COUNT = 10;

interface AddressFieldProps {
  text: string;
  list: InviteeList;
  isEditable: boolean;
  onChangeText: (text: string) => void;
}

function describeList({ emails, duplicateCount }: InviteeList): string {
  if (emails.length === 0) return 'Type one address, or paste a list or a spreadsheet column.';
  const addresses = emails.length === 1 ? '1 address' : `${emails.length} addresses`;
  if (duplicateCount === 0) return addresses;
  return `${addresses}, ${formatCount(duplicateCount, 'duplicate')} ignored`;
}

export function AddressField({ text, list, isEditable, onChangeText }: AddressFieldProps) {
  const [settledText] = useDebounce(text, ERROR_DELAY_MS);
  const settledEntries = new Set(parseInviteeList(settledText).invalidEntries);
  const invalidEntries = list.invalidEntries.filter((entry) => settledEntries.has(entry));
  const unlistedCount = invalidEntries.length - LISTED_ENTRY_COUNT;
  return (
    <>
      <TextField
        label="Email addresses"
        placeholder="name@example.com"
        hint={describeList(list)}
        value={text}
        onChangeText={onChangeText}
        readOnly={!isEditable}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        inputMode="email"
      />
      {invalidEntries.slice(0, LISTED_ENTRY_COUNT).map((entry) => (
        <FieldError key={entry} message={`“${entry}” isn’t an email address.`} />
      ))}
      {unlistedCount > 0 && <FieldError message={`And ${unlistedCount} more.`} />}
    </>
  );
}

import {
  type ErrorCode,
  getUserMessage,
  type InvitationResult,
  LIMITS,
  type Role,
} from '@deckroam/domain';
import { useState } from 'react';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { PinnedNotice } from '@/components/ui/pinned-notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useAdministration } from '@/hooks/use-administration';
import { parseInviteeList } from '@/lib/admin/invitee-list';
import { formatPeopleCount } from '@/lib/format';

import { useOfflineReason } from '../use-offline-reason';
import { AddressField } from './address-field';
import { InvitationResults, isRefused } from './invitation-results';
import { RolePicker } from './role-picker';
import { TeamPicker } from './team-picker';

export function InviteScreen() {
  const administration = useAdministration();
  const offlineReason = useOfflineReason();
  const [text, setText] = useState('');
  const [role, setRole] = useState<Role>('rep');
  const [teamIds, setTeamIds] = useState<string[]>([]);
  const [results, setResults] = useState<InvitationResult[]>([]);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const list = parseInviteeList(text);
  const { emails, invalidEntries } = list;
  const hasText = text.trim() !== '';

  const invite = useAction(async () => {
    setErrorCode(null);
    const outcome = await administration.inviteUsers({ emails, role, teamIds });
    setErrorCode(outcome.errorCode);
    setResults(outcome.results);
    if (outcome.results.length === 0) return;
    // Whatever was not accepted stays in the field, to be corrected or sent again.
    const accepted = new Set(
      outcome.results.flatMap((item) => (isRefused(item) ? [] : item.email)),
    );
    setText([...invalidEntries, ...emails.filter((email) => !accepted.has(email))].join('\n'));
  });

  const errorNotice = errorCode && (
    <PinnedNotice tone="danger" message={getUserMessage(errorCode)} />
  );

  if (results.length > 0) {
    const invitedCount = results.filter(({ status }) => status === 'invited').length;
    return (
      <StackScreen
        title={invitedCount > 0 ? `${formatPeopleCount(invitedCount)} invited` : 'Nobody invited'}
        subtitle={
          invitedCount > 0 ? 'They’ll get an email that explains how to sign in.' : undefined
        }
        onBack={navigateBack}
        primaryAction={
          hasText
            ? {
                label: `Edit the ${emails.length + invalidEntries.length} not invited`,
                icon: 'edit-2',
                onPress: () => setResults([]),
              }
            : { label: 'Done', onPress: navigateBack }
        }
      >
        {errorNotice}
        <InvitationResults
          results={[
            ...invalidEntries.map((email) => ({ email, status: 'invalid' as const })),
            ...results,
          ]}
        />
      </StackScreen>
    );
  }

  const limitReason =
    emails.length > LIMITS.invitationsPerDay ? getUserMessage('invitation-daily-limit') : undefined;
  return (
    <StackScreen
      title="Invite people"
      onBack={navigateBack}
      primaryAction={{
        label: emails.length > 0 ? `Invite ${formatPeopleCount(emails.length)}` : 'Invite',
        icon: 'send',
        isDisabled: emails.length === 0,
        isLoading: invite.isPending,
        disabledReason: offlineReason ?? limitReason,
        onPress: invite.run,
      }}
    >
      {errorNotice}
      <ScreenScrollView>
        <AddressField
          text={text}
          list={list}
          isEditable={!invite.isPending}
          onChangeText={setText}
        />
        <SectionHeader title="Role" />
        <RolePicker value={role} onChange={setRole} />
        <SectionHeader title="Teams" />
        <TeamPicker value={teamIds} onChange={setTeamIds} />
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={hasText}
        message="These people haven’t been invited."
      />
    </StackScreen>
  );
}

import { LIMITS } from '@deckroam/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ContentPicker } from '@/components/content/content-picker';
import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { ClientPicker } from '@/components/personalise/client-picker';
import { KEYBOARD_PROPS } from '@/components/personalise/keyboard-props';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { useIsConnected, useWorkspace } from '@/hooks/use-workspace';
import { getItemId } from '@/lib/content/content-item';
import type { ComposerDraft } from '@/lib/email/composer-draft';
import type { ComposedEmail } from '@/lib/email/composer-form';
import { findUnavailableReason } from '@/lib/email/composer-item';
import { queueEmail } from '@/lib/email/queue-email';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

import { ItemCard } from './item-card';
import { LinkOptions } from './link-options';
import { useComposerForm } from './use-composer-form';

export function Composer({ draft }: { draft: ComposerDraft }) {
  const workspace = useWorkspace();
  const catalogue = useStore(workspace.catalogue.state.store);
  const isConnected = useIsConnected();
  const form = useComposerForm(draft);
  const { control, items } = form;
  const [sendId] = useState(() => workspace.context.createRecordId());
  const [isQueued, setIsQueued] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasUnavailableItem = items.some(({ content }) => findUnavailableReason(content, catalogue));

  // Navigates after the render that turns the guard off.
  useEffect(() => {
    if (isQueued) router.dismissTo('/messages?segment=emails');
  }, [isQueued]);

  async function submitEmail(email: ComposedEmail): Promise<void> {
    await queueEmail(workspace, sendId, email, { ...draft, client: form.client });
    workspace.context.services.haptics.play('success');
    showToast({
      message: isConnected ? 'Your email is on its way.' : 'Saved. It will go when you’re online.',
      tone: 'success',
    });
    setIsQueued(true);
  }
  const send = useAction(() => form.handleSubmit(submitEmail)().catch(showErrorToast));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <StackScreen
      title={draft.sessionId ? 'Send follow-up' : 'Send by email'}
      onBack={navigateBack}
      primaryAction={{
        label: 'Send',
        icon: 'send',
        isLoading: send.isPending || isQueued,
        disabledReason: hasUnavailableItem ? 'Remove what can’t be sent.' : undefined,
        onPress: () => send.run(),
      }}
    >
      <ScreenScrollView>
        {!isConnected && (
          <Notice icon="wifi-off" message="Offline. It will go when you reconnect." />
        )}
        <ClientPicker
          chosenClient={form.hasClient ? form.client : null}
          onChoose={form.chooseClient}
        />
        <FormTextField
          control={control}
          name="to"
          label="To"
          placeholder="name@example.com"
          autoComplete="off"
          {...KEYBOARD_PROPS.clientEmail}
        />
        <SectionHeader title="In this email" />
        {items.map((item, index) => (
          <ItemCard
            key={item.id}
            control={control}
            item={item}
            index={index}
            onRemove={() => form.removeItem(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon="plus"
          label="Add presentation or document"
          onPress={openPicker}
        />
        {form.itemsError && <FieldError message={form.itemsError} />}
        <FormTextField control={control} name="subject" label="Subject" />
        <FormTextField control={control} name="body" label="Message" multiline numberOfLines={7} />
        <LinkOptions control={control} />
      </ScreenScrollView>
      <ContentPicker
        title="Add to this email"
        selection={{
          selectedItemIds: items.map(({ content }) => getItemId(content)),
          maximumCount: LIMITS.emailItemCount,
          onToggle: form.toggleContent,
        }}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasChanges && !isQueued}
        message="This email hasn’t been sent, and what you’ve written will be lost."
      />
    </StackScreen>
  );
}

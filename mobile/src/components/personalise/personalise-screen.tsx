import { type CrmContact, LIMITS, type Personalisation } from '@deckroam/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { EmailMatches } from '@/components/crm/email-matches';
import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { PresentationUnavailable } from '@/components/presentations/presentation-unavailable';
import { listPlayableSlides } from '@/components/slides/playable-slide';
import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAction } from '@/hooks/use-action';
import { usePresentation } from '@/hooks/use-catalogue';
import { useInstalledVersion } from '@/hooks/use-download';
import { useManifest } from '@/hooks/use-media';
import { usePreparedPersonalisations } from '@/hooks/use-personalisations';
import { useUnfinishedSession } from '@/hooks/use-sessions';
import { useWorkspace } from '@/hooks/use-workspace';
import { logFailure } from '@/lib/async/log-failure';
import type { PresentationSummary } from '@/lib/content/catalogue-records';
import { getPresentationContent } from '@/lib/content/content-item';
import { createCrmContactRef, parseCrmContactRef } from '@/lib/crm/contact-ref';
import { findPreviewSlide, getPreviewValues } from '@/lib/personalisation/preview';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

import { ClientPicker } from './client-picker';
import { KEYBOARD_PROPS } from './keyboard-props';
import type { PersonaliseParams } from './personalise-route';
import { SlideSelector } from './slide-selector';
import { usePersonaliseForm } from './use-personalise-form';

export function PersonaliseScreen() {
  const { id, personalisationId, slideId, reason } = useLocalSearchParams<PersonaliseParams>();
  const { personalisations } = useWorkspace();
  const presentation = usePresentation(id);
  const saved = usePreparedPersonalisations().find(
    (prepared) => prepared.id === personalisationId && prepared.presentationId === id,
  );
  const [initial] = useState(() => saved ?? personalisations.createBlank(id));
  if (presentation?.status !== 'published') return <PresentationUnavailable />;
  return (
    <PersonaliseForm
      presentation={presentation}
      initial={initial}
      slideId={slideId}
      wasBlocked={reason === 'required'}
    />
  );
}

interface PersonaliseFormProps {
  presentation: PresentationSummary;
  initial: Personalisation;
  slideId: string | undefined;
  wasBlocked: boolean;
}

function PersonaliseForm({ presentation, initial, slideId, wasBlocked }: PersonaliseFormProps) {
  const { personalisations, recorder, crmContacts } = useWorkspace();
  const newestContent = getPresentationContent(presentation);
  const installed = useInstalledVersion(newestContent.itemId);
  const content = installed ?? newestContent;
  const manifest = useManifest(content).data;
  const slides = manifest ? listPlayableSlides(content, manifest) : [];
  const hasRunningSession = useUnfinishedSession() !== null;

  const form = usePersonaliseForm(initial, content.personalFields, slides);
  const { personalisation, handleSubmit } = form;
  const previewValues = getPreviewValues(personalisation.values);
  const previewSlide = findPreviewSlide(slides, personalisation.skippedSlideIds);
  // A page's thumbnail would be blurred at the screen's width.
  const previewPage = previewSlide?.page && {
    ...previewSlide.page,
    thumbnail: previewSlide.page.image,
  };
  const [exit, setExit] = useState<'back' | 'present' | null>(null);

  useEffect(() => {
    if (wasBlocked) void handleSubmit(() => {})();
  }, [wasBlocked, handleSubmit]);

  // Navigates after the render that turns the guard off.
  useEffect(() => {
    if (exit === 'present') router.replace('/present');
    if (exit === 'back') navigateBack();
  }, [exit]);

  /** Keeps the details that the rep has entered, and fills in the blank ones. */
  function acceptEmailMatch(contact: CrmContact): void {
    crmContacts.addContact(contact).catch(logFailure);
    form.chooseClient({
      clientName: personalisation.clientName || contact.name,
      clientCompany: personalisation.clientCompany || contact.company,
      clientEmail: personalisation.clientEmail,
      contactRef: createCrmContactRef(contact.id),
    });
  }

  async function saveAndPresent(): Promise<void> {
    if (!installed) return;
    const prepared = form.isBlank ? null : personalisation;
    await personalisations.prepared.update(personalisation.id, () => prepared ?? undefined);
    const requestedSlide = slides.find(({ id }) => id === slideId);
    recorder.start(installed, slides, requestedSlide, prepared);
    setExit('present');
  }

  async function saveForLater(): Promise<void> {
    if (!form.canSaveForLater) return handleSubmit(() => {})();
    await personalisations.prepared.set(personalisation.id, personalisation);
    showToast({ message: 'Saved for your meeting.', tone: 'success' });
    setExit('back');
  }

  const present = useAction(() => handleSubmit(saveAndPresent)().catch(showErrorToast));
  const save = useAction(() => saveForLater().catch(showErrorToast));
  const unavailableReason = installed ? undefined : 'Download this presentation to present it.';

  return (
    <StackScreen
      title="Personalise"
      onBack={navigateBack}
      primaryAction={{
        label: 'Save and present',
        icon: 'play',
        isDisabled: slides.length === 0,
        isLoading: present.isPending || exit === 'present',
        disabledReason: hasRunningSession ? 'Finish your last meeting first.' : unavailableReason,
        onPress: () => present.run(),
      }}
    >
      <ScreenScrollView>
        <SlideThumbnail
          slide={{ ...previewSlide, content, page: previewPage }}
          personalValues={previewValues}
          radius="card"
        />
        <SectionHeader title="Client" />
        <ClientPicker chosenClient={form.chosenClient} onChoose={form.chooseClient} />
        {form.inputs.map(({ name, label, isRequired }) => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={isRequired ? `${label} (required)` : label}
            maxLength={LIMITS.personalValueLength}
            autoComplete="off"
            {...KEYBOARD_PROPS[name]}
          />
        ))}
        {parseCrmContactRef(personalisation.contactRef) === null && (
          <EmailMatches email={personalisation.clientEmail} onChoose={acceptEmailMatch} />
        )}
        {slides.length > 1 && (
          <SlideSelector
            slides={slides}
            personalValues={previewValues}
            skippedSlideIds={personalisation.skippedSlideIds}
            onChange={form.setSkippedSlideIds}
          />
        )}
        <Button
          variant="secondary"
          label="Save for later"
          icon="clock"
          isDisabled={form.isBlank}
          isLoading={save.isPending}
          onPress={save.run}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.hasChanges && exit === null}
        message="What you’ve entered for this meeting will be lost."
      />
    </StackScreen>
  );
}

import { AppError, type PersonalField, type Personalisation } from '@deckroam/domain';

import { getPersonalValues, listMissingFields } from './personal-values';

interface MeetingRequest<Slide> {
  /** The fields and slides of the version that will be played. */
  fields: PersonalField[];
  slides: Slide[];
  requestedSlideId?: string;
  personalisation: Personalisation | null;
}

export interface MeetingPlan<Slide> {
  slideCount: number;
  firstSlide: Slide;
  /** Its values and skipped slides are limited to those of the played version. */
  personalisation: Personalisation | null;
}

/** Keeps the ids that `slides` has. Returns none when they would skip every slide. */
export function limitSkippedSlideIds(slides: { id: string }[], slideIds: string[]): string[] {
  const skippedIds = slides.map(({ id }) => id).filter((id) => slideIds.includes(id));
  return skippedIds.length < slides.length ? skippedIds : [];
}

/**
 * Applies a Personalisation to a version, which can be newer than the one it was prepared for. A
 * skipped `requestedSlideId` starts at the next slide that is shown.
 */
export function planMeeting<Slide extends { id: string }>({
  fields,
  slides,
  requestedSlideId,
  personalisation,
}: MeetingRequest<Slide>): MeetingPlan<Slide> {
  const [missingField] = listMissingFields(fields, personalisation);
  if (missingField) {
    throw new AppError('invalid-input', `required field ${missingField.key} is blank`);
  }
  const skippedSlideIds = limitSkippedSlideIds(slides, personalisation?.skippedSlideIds ?? []);
  const isShown = ({ id }: Slide) => !skippedSlideIds.includes(id);
  const requestedIndex = slides.findIndex(({ id }) => id === requestedSlideId);
  const firstSlide =
    slides.slice(Math.max(0, requestedIndex)).find(isShown) ?? slides.find(isShown);
  if (!firstSlide) throw new AppError('invalid-input', 'slides is empty');

  return {
    slideCount: slides.length - skippedSlideIds.length,
    firstSlide,
    personalisation: personalisation && {
      ...personalisation,
      values: getPersonalValues(fields, personalisation),
      skippedSlideIds,
    },
  };
}

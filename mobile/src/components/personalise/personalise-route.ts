import { router } from 'expo-router';

export type PersonaliseParams = {
  /** The presentation's id. */
  id: string;
  /** The prepared Personalisation to edit. A new one when absent. */
  personalisationId?: string;
  /** The slide at which the meeting starts. */
  slideId?: string;
  /** Present was blocked, so the blank required fields are highlighted at once. */
  reason?: 'required';
};

export function openPersonalise(params: PersonaliseParams): void {
  router.navigate({ pathname: '/presentations/[id]/personalise', params });
}

import {
  COMPANY_FIELD,
  PREPARED_FOR_BOX,
  ROOF_AREA_FIELD,
} from '@deckroam/dev/seed/decks/personal-text';
import type { Page } from '@playwright/test';

import { getButton, setDeviceState, signIn } from './app-driver';
import type { TestOrganisation } from './test-organisation';

export const REQUIRED_MESSAGE = 'Enter the company to start presenting.';

/** Opens, in airplane mode, a three-slide presentation whose field "Company" is required. */
export async function openPersonalPresentation(page: Page, organisation: TestOrganisation) {
  await organisation.publishPresentation({
    title: 'Solar pitch',
    pageCount: 3,
    personalFields: [COMPANY_FIELD, ROOF_AREA_FIELD],
    coverTextBoxes: [PREPARED_FOR_BOX],
  });
  await signIn(page, organisation.rep.email);
  await getButton(page, /^Solar pitch,.*Ready offline$/).click();
  await setDeviceState(page, { isAirplaneMode: true });
}

/** Opens the simulated contact picker, and presses its button `choice`. */
export async function pickContact(page: Page, choice: string): Promise<void> {
  await getButton(page, /^Choose a client/).click();
  await getButton(page, /^Phone contacts/).click();
  await page.getByLabel('Contact picker').getByRole('button', { name: choice }).click();
}

import { getCollection } from '@deckroam/functions/store/records';

import { closeSummary, getButton, setDeviceState } from '../support/app-driver';
import { failNextCall } from '../support/callable-routes';
import { captureAfterScroll, captureScreen } from '../support/capture-screen';
import {
  openContactSearch,
  openPersonalise,
  recordMeeting,
  searchContacts,
} from '../support/crm-driver';
import { expect, test } from '../support/fixtures';
import { connectSalesforce } from '../support/salesforce-driver';

test('crm: not connected', async ({ page, organisation }) => {
  await openPersonalise(page, organisation);
  await recordMeeting(page);
  await captureScreen(page, 'crm-not-connected');
});

test('crm: contact search', async ({ page, server, organisation }) => {
  await connectSalesforce(server, organisation);
  await openPersonalise(page, organisation);
  await getButton(page, /^Choose a client/).click();
  await captureScreen(page, 'crm-client-sources');
  await getButton(page, /^Salesforce contacts/).click();
  await searchContacts(page, 'e');
  await captureScreen(page, 'crm-search-short');
  await failNextCall(page, 'searchCrmContacts');
  await searchContacts(page, 'nobody');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'crm-search-error');
  await getButton(page, 'Retry').click();
  await expect(page.getByText(/found no one/)).toBeVisible();
  await captureScreen(page, 'crm-search-empty');
  await searchContacts(page, 'example');
  await expect(getButton(page, /^Sample Client/)).toBeAttached();
  await captureScreen(page, 'crm-search-results');
  await getButton(page, /^Sample Client/).click();
  await expect(page.getByText('From Salesforce', { exact: true })).toBeVisible();
  await captureScreen(page, 'crm-personalise');
  await setDeviceState(page, { isAirplaneMode: true });
  await openContactSearch(page);
  await expect(page.getByText('Recently used')).toBeVisible();
  await captureScreen(page, 'crm-search-offline');
});

test('crm: logging', async ({ page, server, organisation }) => {
  await connectSalesforce(server, organisation);
  await openPersonalise(page, organisation);
  await page.getByLabel('Company').fill('Example & Sons');
  await page.getByLabel('Email', { exact: true }).fill('office@example.com');
  await getButton(page, /^Use Demo Partner/).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 200);
  await captureScreen(page, 'crm-personalise-matches');
  await recordMeeting(page);
  await expect(getButton(page, /^Use Demo Partner/)).toBeVisible();
  await captureScreen(page, 'crm-no-contact');
  await getButton(page, /^Use Demo Partner/).click();
  await captureScreen(page, 'crm-ready');

  // The stand-in's faults would affect parallel tests, so these states are written directly.
  const [session] = await organisation.listRecords('sessions');
  const request = getCollection(server.firestore, 'crmLogRequests').doc(session.id);
  await request.create({
    id: session.id,
    orgId: session.orgId,
    userId: session.userId,
    contactId: '003000000000016AAA',
    contactName: 'Demo Partner',
    timeZone: 'Europe/London',
    createdAt: Date.now(),
    status: 'failed',
    errorCode: 'crm-refused',
    errorDetail: 'An activity on a key account needs a related opportunity.',
    taskId: null,
  });
  await expect(page.getByText('Salesforce said')).toBeVisible();
  await captureScreen(page, 'crm-failed');
  await request.update({ status: 'queued', errorCode: 'crm-limit-reached', errorDetail: null });
  await expect(page.getByText(/keeps trying/)).toBeVisible();
  await captureScreen(page, 'crm-waiting');
  await request.update({ errorCode: null });
  await expect(page.getByText('Logging to Salesforce…')).toBeVisible();
  await captureScreen(page, 'crm-logging');

  await closeSummary(page);
  await page.getByRole('radio', { name: 'Meetings' }).click();
  await request.update({ status: 'failed', errorCode: 'crm-refused' });
  await expect(page.getByText(/wasn’t logged to CRM/)).toBeVisible();
  await captureScreen(page, 'crm-meetings-failed');
  await getButton(page, /Logging to CRM failed/).click();
  await expect(page.getByText(/wasn’t logged to CRM/)).toBeHidden();
  await setDeviceState(page, { isAirplaneMode: true });
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'crm-queued');
  await setDeviceState(page, { isAirplaneMode: false });
  await expect(page.getByText(/^Logged to Demo Partner/)).toBeVisible();
  await captureScreen(page, 'crm-logged');
  await closeSummary(page);
  await getButton(page, 'Not logged to CRM').click();
  await captureScreen(page, 'crm-meetings-filter-empty');
});

test('crm: a failed email match', async ({ page, server, organisation }) => {
  await connectSalesforce(server, organisation);
  await server.firestore
    .doc(`crmConnections/${organisation.rep.orgId}`)
    .update({ status: 'reconnect-needed' });
  await openPersonalise(page, organisation);
  await page.getByLabel('Email', { exact: true }).fill('office@example.com');
  await expect(page.getByText(/needs to be reconnected/)).toBeVisible();
  await captureAfterScroll(page, 'Save for later', 'crm-personalise-match-failed');
});

import { z } from 'zod';

import { LIMITS } from './limits';

/** The only text that users read about a failure, by error code. */
const USER_MESSAGES = {
  unavailable: 'Deckroam can’t be reached. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  cancelled: 'This was cancelled.',
  internal: 'Something went wrong. Try again.',
  'invalid-input': 'Some of these details aren’t valid. Check them and try again.',
  'not-found': 'This is no longer available.',
  unauthenticated: 'Sign in again to continue.',
  'token-missing': 'Sign in again to sync. Your downloads and meetings are safe.',
  'permission-denied': 'You don’t have permission to do this. Ask your administrator.',
  'stale-token': 'Your role has changed. Try again.',
  'account-deactivated': 'Your account has been deactivated. Ask your administrator.',
  'account-deleted': 'Your account has been deleted.',
  'not-owner': 'Only the owner can change this.',
  'sign-in-code-invalid': 'That code is wrong or has expired. Check it, or send a new one.',
  'sign-in-guess-limit': 'Too many wrong codes. Send a new code to try again.',
  'sign-in-request-limit': 'Too many codes were requested. Wait a few minutes and try again.',
  'sign-in-locked': 'Too many wrong codes were entered for this address. Try again later.',
  'email-in-use': 'This email address already belongs to someone.',
  'last-administrator':
    'Your organisation needs an active administrator. Make someone else an administrator first.',
  'invitation-accepted': 'This person has already signed in. You can deactivate them instead.',
  'invitation-daily-limit': `You can send up to ${LIMITS.invitationsPerDay} invitations a day. Try again tomorrow.`,
  'team-name-in-use': 'Another team already has this name.',
  'team-limit': `An organisation can have up to ${LIMITS.teamCount} teams.`,
  'user-team-limit': `A person can be in up to ${LIMITS.teamsPerUser} teams.`,
  'transfer-recipient-inactive': 'Choose someone who is active and has signed in.',
  'transfer-recipient-role':
    'Only a manager or an administrator can own presentations and documents.',
  'late-upload-expired': 'Your account can no longer upload meetings. Ask your administrator.',
  'report-too-large': 'These dates cover too many meetings for one report. Choose fewer days.',
  'export-too-large': 'This is too much for one file. Choose fewer days or add a filter.',
  'file-empty': 'This file is empty.',
  'file-too-large': `This file is larger than the ${LIMITS.fileSizeBytes / 2 ** 20} MB limit.`,
  'file-unsupported':
    'This isn’t a PDF, a PowerPoint file or an HTML5 ZIP. Export it as a PDF and upload that.',
  'file-too-complex': 'This file holds too much to convert. Split it, or export it as a PDF.',
  'file-password-protected': 'This file needs a password. Save a copy without one.',
  'file-damaged': 'This file is damaged and can’t be opened. Export it again.',
  'file-too-many-pages': `This file has more than ${LIMITS.pageCount} pages.`,
  'file-index-missing': 'This ZIP has no index.html. Add one at its top level and zip it again.',
  'file-zip-too-large': `This ZIP holds more than ${LIMITS.zipEntryCount} files or ${LIMITS.zipUnpackedBytes / 2 ** 20} MB. Remove what the slides don’t use.`,
  'file-zip-unsafe':
    'This ZIP has a link or a file that points outside its folder. Zip only the files themselves.',
  'file-zip-names':
    'This ZIP has a file name that is too long, isn’t valid, or differs from another only by capitals. Rename it.',
  'file-missing': 'This file is no longer on your phone. Choose it again.',
  'upload-incomplete': 'Part of this file didn’t arrive. Try again.',
  'conversion-timeout': 'This file took too long to convert. Try again, or split it.',
  'conversion-unavailable':
    'PowerPoint files need LibreOffice, which your server doesn’t have. Upload a PDF, or ask your administrator.',
  'conversion-failed': 'This file couldn’t be converted. Try again.',
  'media-refused': 'The file store refused the request. Try again.',
  'media-url-expired': 'The file store didn’t accept the link. Try again.',
  'download-corrupt': 'A file didn’t download completely. Try again.',
  'contacts-denied':
    'Deckroam isn’t allowed to read this phone’s contacts. Allow it in Settings, or type the details.',
  'storage-full': 'There isn’t enough space on this phone. Free some space and try again.',
  'stored-data-newer': 'This data was saved by a newer Deckroam. Update the app to open it.',
  'document-not-ready': 'A slide’s file isn’t ready yet.',
  'update-outdated': 'The file has changed again. Check the changes and try again.',
  'expiry-passed': 'The expiry date has passed. Choose a later one, or remove it.',
  'entry-file-missing':
    'A slide’s JavaScript entry file is no longer in its package. Choose another in the editor.',
  'page-missing': 'A slide is no longer in its file. Remove it to publish.',
  'email-item-unavailable': 'Something in this email is no longer available to you. Remove it.',
  'email-field-missing': 'A required personal field is blank. Fill it in and send again.',
  'email-daily-limit': `You can send up to ${LIMITS.emailsPerDay} emails a day. Send this tomorrow.`,
  'email-unsubscribed': 'This person has unsubscribed from your organisation’s emails.',
  'email-delayed': 'This email is delayed. Deckroam will keep trying.',
  'email-retries-exhausted':
    'This email couldn’t be sent after several tries. Send it again later.',
  'email-refused': 'The mail server refused this email.',
  'email-bounced': 'This address didn’t accept the email. Check it and send again.',
  'email-outcome-unknown': 'May have been sent. Check with your client before you send it again.',
  'conversation-not-member': 'You’re no longer in this conversation.',
  'conversation-user-unavailable': 'Someone you chose is no longer in your organisation.',
  'conversation-full': `A group can have up to ${LIMITS.groupMemberCount} people.`,
  'client-erased': 'This client’s data has been erased.',
  'crm-not-connected': 'Your organisation isn’t connected to Salesforce. Ask your administrator.',
  'crm-reconnect-needed': 'Salesforce needs to be reconnected. Ask your administrator.',
  'crm-unavailable': 'Salesforce can’t be reached right now. Try again shortly.',
  'crm-limit-reached':
    'Your organisation has reached its Salesforce limit for now. Try again later.',
  'crm-contact-missing': 'This contact is no longer in Salesforce. Choose another.',
  'crm-user-limit': 'You’ve made a lot of Salesforce requests. Try again later.',
  'crm-outcome-unknown':
    'This meeting may already be logged to its first contact. Retry with that contact to find out.',
  'crm-status-missing':
    'Salesforce has no task status that counts as closed. Ask your administrator.',
  'crm-refused': 'Salesforce refused this.',
} as const;

export type ErrorCode = keyof typeof USER_MESSAGES;

export const errorCodeSchema = z.enum(Object.keys(USER_MESSAGES) as [ErrorCode, ...ErrorCode[]]);

/** An expected failure. `message` is technical; `code` selects the text that users read. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

export function getUserMessage(code: ErrorCode): string {
  return USER_MESSAGES[code];
}

const MEGABYTE = 1024 * 1024;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const LIMITS = {
  fileSizeBytes: 200 * MEGABYTE,
  pageCount: 500,
  zipEntryCount: 5_000,
  zipUnpackedBytes: 500 * MEGABYTE,
  slideCount: 300,
  titleLength: 120,
  folderLength: 60,
  tagLength: 40,
  tagCount: 20,
  changeNoteLength: 500,
  personalFieldCount: 20,
  fieldLabelLength: 60,
  personalValueLength: 300,
  slideKeyLength: 40,
  /** On one slide. */
  textBoxCount: 6,
  textBoxLength: 300,
  optionCount: 8,
  optionLength: 80,
  /** With a unit in brackets, an answer's name fits `captureKeyLength`. */
  answerNameLength: 48,
  unitLength: 12,
  /**
   * All the speaker notes, text boxes, questions, keys and entry files of a draft. Its other fields
   * fit in the rest of Firestore's 1 MiB.
   */
  notesSizeBytes: 700_000,
  textLength: 10_000,
  captureCount: 200,
  captureKeyLength: 64,
  captureValueLength: 1_000,
  /** Characters in the keys and values of a package's web storage, cookies included. */
  webStorageLength: 200_000,
  webStorageEntryCount: 1_000,
  scriptErrorLength: 500,
  /** Distinct script errors that one page reports. */
  scriptErrorCount: 10,
  emailSubjectLength: 200,
  emailItemCount: 10,
  /** For one user, in one UTC day. */
  emailsPerDay: 500,
  linkLifetimeDays: 365,
  activityEventCount: 100,
  viewerEventsPerBatch: 100,
  viewerBatchesPerRequest: 100,
  /** Salesforce refuses a shorter search term. */
  crmSearchMinimumLength: 2,
  attachmentCount: 10,
  groupMemberCount: 100,
  messagePreviewLength: 120,
  teamsPerUser: 25,
  teamCount: 500,
  /** Users added to a team in one request, and likewise users removed. */
  teamMemberChangeCount: 200,
  invitationsPerRequest: 100,
  /** For one organisation, in one UTC day. Counts resent invitations and unavailable addresses. */
  invitationsPerDay: 1_000,
  /** Sessions in one `uploadLateSessions` request, and likewise Personalisations. */
  lateRecordsPerRequest: 20,
  assigneeCount: 1_000,
  mediaUrlsPerRequest: 1_000,
} as const;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_RESEND_INTERVAL_MS = 30_000;
export const MAXIMUM_OFFLINE_MS = 30 * DAY_MS;
export const LATE_UPLOAD_PERIOD_MS = 30 * DAY_MS;
export const INVITATION_RESEND_INTERVAL_MS = MINUTE_MS;
export const DEFAULT_LINK_LIFETIME_DAYS = 90;
export const MEDIA_URL_LIFETIME_MS = 15 * MINUTE_MS;
export const UPLOAD_PART_SIZE_BYTES = 8 * MEGABYTE;

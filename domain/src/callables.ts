import { z } from 'zod';

import { administrationCallables } from './administration-callables';
import { crmAppSettingsSchema, crmConnectionSchema } from './crm-connection';
import { erasureCallables } from './erasure';
import {
  countSchema,
  createTextSchema,
  emailSchema,
  folderSchema,
  idSchema,
  signInCodeSchema,
  timestampSchema,
  titleSchema,
} from './fields';
import { LIMITS } from './limits';
import { mediaSourceSchema, sha256Schema } from './media';
import { assignmentSchema } from './records/assignment';
import { conversationSchema } from './records/conversation';
import { crmContactIdSchema, crmContactSchema, crmLogRequestSchema } from './records/crm';
import { documentSchema } from './records/document';
import { emailSendSchema } from './records/email-send';
import { organisationSchema, userSchema } from './records/organisation';
import { presentationSchema, publishableContentSchema } from './records/presentation';
import { reportCallables } from './reports';
import { systemMetricsSchema } from './system-metrics';

const emptySchema = z.object({});

const credentialsSchema = z.object({
  customToken: z.string(),
  user: userSchema,
  organisation: organisationSchema,
});

const crmContactsSchema = z.object({ contacts: z.array(crmContactSchema) });

const uploadKeySchema = z.object({ documentId: idSchema, uploadId: idSchema });

/** The empty string means that the members' names stand for it. */
const groupTitleSchema = createTextSchema(LIMITS.titleLength);
const groupUserIdsSchema = z.array(idSchema).max(LIMITS.groupMemberCount);

const mediaRequestSchema = z.object({ source: mediaSourceSchema, hashes: z.array(sha256Schema) });
export type MediaRequest = z.infer<typeof mediaRequestSchema>;

/**
 * The input and output of every callable function. A failure is an `HttpsError` whose `details`
 * is `{ code: ErrorCode }`. Except for sign-in, repeating a call has no further effect.
 */
export const callables = {
  ...administrationCallables,

  /** Answers the same for a known and an unknown address. */
  requestSignInCode: { input: z.object({ email: emailSchema }), output: emptySchema },

  verifySignInCode: {
    input: z.object({ email: emailSchema, code: signInCodeSchema }),
    output: credentialsSchema,
  },

  /** Issues a token with the caller's current role. Accepts a token with a stale role. */
  exchangeToken: { input: emptySchema, output: credentialsSchema },

  /**
   * Creates the document, or starts to replace the file of the caller's one. Returns a PUT URL
   * for each part (see `listUploadParts`) that the store lacks, so repeating it resumes.
   */
  beginUpload: {
    input: uploadKeySchema.extend({
      title: titleSchema,
      folder: folderSchema,
      fileName: z.string().min(1).max(255),
      sizeBytes: countSchema,
    }),
    output: z.object({
      document: documentSchema,
      missingParts: z.array(z.object({ index: countSchema, url: z.string() })),
    }),
  },

  /** Starts conversion once every part has arrived. On a failed upload, converts it again. */
  completeUpload: { input: uploadKeySchema, output: z.object({ document: documentSchema }) },

  /** Abandons an upload. A document that has no content is deleted with it. */
  cancelUpload: { input: uploadKeySchema, output: emptySchema },

  /** Replaces the assignment of a document that has content. */
  assignDocument: {
    input: assignmentSchema.extend({ documentId: idSchema }),
    output: z.object({ document: documentSchema }),
  },

  /** Deletes the caller's document and abandons its upload. Published versions keep working. */
  deleteDocument: { input: z.object({ documentId: idSchema }), output: emptySchema },

  /**
   * Returns download URLs by hash. Omits each hash that its source does not list, and every hash
   * of a source that is missing or that the caller cannot read.
   */
  getMediaUrls: {
    input: z.object({
      requests: z
        .array(mediaRequestSchema)
        .max(LIMITS.mediaUrlsPerRequest)
        .refine(
          (requests) =>
            requests.flatMap((request) => request.hashes).length <= LIMITS.mediaUrlsPerRequest,
        ),
    }),
    output: z.object({ urls: z.record(sha256Schema, z.string()) }),
  },

  /** Publishes `content` as the next version, and deletes the draft. */
  publishPresentation: {
    input: z.object({
      presentationId: idSchema,
      requestId: idSchema,
      content: publishableContentSchema,
      changeNote: createTextSchema(LIMITS.changeNoteLength).optional(),
    }),
    output: z.object({ presentation: presentationSchema }),
  },

  /**
   * Publishes the current version again with the current pages of `documentIds`, unless no slide
   * would change. `removedSlideIds` must list every slide whose page is gone. Keeps the draft.
   */
  updatePresentation: {
    input: z.object({
      presentationId: idSchema,
      requestId: idSchema,
      documentIds: z.array(idSchema).min(1).max(LIMITS.slideCount),
      removedSlideIds: z.array(idSchema).max(LIMITS.slideCount),
    }),
    output: z.object({ presentation: presentationSchema }),
  },

  /** Publishes the content of `version` as the next version. Keeps the draft and the expiry. */
  restoreVersion: {
    input: z.object({
      presentationId: idSchema,
      requestId: idSchema,
      version: presentationSchema.shape.version,
    }),
    output: z.object({ presentation: presentationSchema }),
  },

  /** Archives or unarchives. */
  setPresentationStatus: {
    input: z.object({ presentationId: idSchema, status: presentationSchema.shape.status }),
    output: z.object({ presentation: presentationSchema }),
  },

  /** Stops serving the link for good. For its owner or an administrator. */
  revokeEmailLink: {
    input: z.object({ sendId: idSchema }),
    output: z.object({ emailSend: emailSendSchema }),
  },

  /** Returns the link's owner a short-lived URL of the client's page that counts and stores nothing. */
  getEmailPreviewUrl: {
    input: z.object({ sendId: idSchema }),
    output: z.object({ url: z.string() }),
  },

  /** Matches a name, an email address or a company. Fewer than two characters match nothing. */
  searchCrmContacts: {
    input: z.object({ query: createTextSchema(254) }),
    output: crmContactsSchema,
  },

  findCrmContactsByEmail: { input: z.object({ email: emailSchema }), output: crmContactsSchema },

  /**
   * Attempts the caller's failed or waiting request now, and returns it with the result. Refuses
   * another `contact` with `crm-outcome-unknown` while a Task may exist on the first.
   */
  retryCrmLog: {
    input: z.object({
      sessionId: idSchema,
      contact: z.object({ id: crmContactIdSchema, name: createTextSchema(300) }).optional(),
    }),
    output: z.object({ request: crmLogRequestSchema }),
  },

  /**
   * Returns the caller's conversation, creating it if it is absent. The caller is a member of a new
   * one. A new group omits inactive users, and an existing group keeps its title and members.
   */
  ensureConversation: {
    input: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('direct'), userId: idSchema }),
      z.object({
        kind: z.literal('group'),
        conversationId: idSchema,
        title: groupTitleSchema,
        memberIds: groupUserIdsSchema.min(1),
      }),
    ]),
    output: z.object({ conversation: conversationSchema }),
  },

  /** Renames a group and adds members. For any of its members. */
  updateGroup: {
    input: z.object({
      conversationId: idSchema,
      title: groupTitleSchema.optional(),
      addedUserIds: groupUserIdsSchema,
    }),
    output: z.object({ conversation: conversationSchema }),
  },

  leaveGroup: { input: z.object({ conversationId: idSchema }), output: emptySchema },

  /** Returns the Salesforce page that asks for consent, and voids any earlier one. For administrators. */
  beginCrmConnection: {
    input: crmAppSettingsSchema,
    output: z.object({ authorisationUrl: z.string() }),
  },

  /** For administrators. */
  getCrmConnection: { input: emptySchema, output: crmConnectionSchema },

  /** Deletes the credentials and revokes the grant. For administrators. */
  disconnectCrm: { input: emptySchema, output: crmConnectionSchema },

  ...reportCallables,

  /** For administrators. */
  getSystemMetrics: { input: emptySchema, output: systemMetricsSchema },

  ...erasureCallables,

  getServerTime: { input: emptySchema, output: z.object({ time: timestampSchema }) },

  assignPresentation: {
    input: assignmentSchema.extend({ presentationId: idSchema }),
    output: z.object({ presentation: presentationSchema }),
  },
};

export type CallableName = keyof typeof callables;

/** The input as a client sends it. */
export type CallableInput<Name extends CallableName> = z.input<(typeof callables)[Name]['input']>;

/** The input after validation and normalisation. */
export type ParsedInput<Name extends CallableName> = z.output<(typeof callables)[Name]['input']>;

export type CallableOutput<Name extends CallableName> = z.output<
  (typeof callables)[Name]['output']
>;

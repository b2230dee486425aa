import {
  AppError,
  assertUserActive,
  type CallableName,
  type CallableOutput,
  callables,
  canManageContent,
  canSignIn,
  discardUpload,
  getVersionId,
  listManifestFiles,
  listUploadParts,
  type MediaSource,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import type { TokenClaims } from '@/services/backend';

import { createAdministrationHandlers } from './fake-administration';
import { createEmptyDocument, publishVersion } from './fake-content';
import { ensureConversation, leaveGroup, updateGroup } from './fake-conversations';
import { beginCrmConnection, disconnectCrm, getCrmConnection } from './fake-crm-connection';
import { findCrmContactsByEmail, retryCrmLog, searchCrmContacts } from './fake-crm-logging';
import { getEmailPreviewUrl, revokeEmailLink } from './fake-email-links';
import {
  eraseClient,
  eraseMeeting,
  listErasures,
  listMeetings,
  previewErasure,
} from './fake-erasure';
import { getSystemMetrics } from './fake-metrics';
import { publishUpdate } from './fake-replacement';
import {
  getReport,
  listAnswerValues,
  listReportEmails,
  listReportSessions,
  rebuildReports,
} from './fake-reports';
import { restoreVersion } from './fake-restore';
import { canRead } from './fake-rules';
import { type FakeServer, SIGN_IN_CODE } from './fake-server';

type Handler<Name extends CallableName> = (
  server: FakeServer,
  input: ParsedInput<Name>,
  claims: TokenClaims | null,
) => CallableOutput<Name>;

function identifyUser(server: FakeServer, claims: TokenClaims | null): User {
  const user = claims && server.getRecord('users', claims.userId);
  if (!user) throw new AppError('unauthenticated', 'the request has no valid token');
  assertUserActive(user);
  return user;
}

function authenticateUser(server: FakeServer, claims: TokenClaims | null): User {
  const user = identifyUser(server, claims);
  if (user.role !== claims?.role) throw new AppError('stale-token', `role is ${user.role}`);
  return user;
}

function authenticateManager(server: FakeServer, claims: TokenClaims | null): User {
  const user = authenticateUser(server, claims);
  if (!canManageContent(user)) throw new AppError('permission-denied', `role is ${user.role}`);
  return user;
}

function getClaims({ id, orgId, role }: User): TokenClaims {
  return { userId: id, orgId, role };
}

function issueCredentials(server: FakeServer, user: User) {
  const organisation = server.requireRecord('organisations', user.orgId);
  return { customToken: JSON.stringify(getClaims(user)), user, organisation };
}

function listMissingParts(server: FakeServer, uploadId: string, sizeBytes: number) {
  return listUploadParts(sizeBytes)
    .map(({ index }) => ({ index, key: `staging/${uploadId}/${index}` }))
    .filter(({ key }) => !server.media.objects.has(key));
}

function listReadableHashes(server: FakeServer, user: User, source: MediaSource): string[] {
  if (!canRead(server, getClaims(user), `${source.kind}s`, source.id)) return [];
  const content =
    source.kind === 'document'
      ? server.getRecord('documents', source.id)?.content
      : server.getRecord('presentationVersions', getVersionId(source.id, source.version));
  if (!content) return [];
  const files = listManifestFiles(server.media.readManifest(content.manifest));
  return [content.manifest, ...files].map(({ sha256 }) => sha256);
}

const handlers: { [Name in CallableName]: Handler<Name> } = {
  ...createAdministrationHandlers(authenticateUser),

  requestSignInCode(server, { email }) {
    server.signInCodes.set(email, SIGN_IN_CODE);
    return {};
  },

  verifySignInCode(server, { email, code }) {
    const user = server.listRecords('users').find((candidate) => candidate.email === email);
    if (!user || !canSignIn(user, Date.now()) || server.signInCodes.get(email) !== code) {
      throw new AppError('sign-in-code-invalid', 'code is wrong or used');
    }
    server.signInCodes.delete(email);
    const acceptedUser =
      user.invitedAt === null ? user : server.updateRecord('users', user.id, { invitedAt: null });
    return issueCredentials(server, acceptedUser);
  },

  exchangeToken: (server, _input, claims) => issueCredentials(server, identifyUser(server, claims)),

  beginUpload(server, { documentId, uploadId, title, folder, fileName, sizeBytes }, claims) {
    const user = authenticateManager(server, claims);
    const existing = server.getRecord('documents', documentId);
    const fields = existing?.content
      ? existing
      : { ...createEmptyDocument(user, documentId), title, folder, sizeBytes };
    const isSent = listMissingParts(server, uploadId, sizeBytes).length === 0;
    const document =
      existing && (isSent || existing.upload?.id === uploadId)
        ? existing
        : server.setRecord('documents', {
            ...fields,
            status: 'uploading',
            upload: { id: uploadId, fileName, sizeBytes, pageCount: 0, convertedPageCount: 0 },
          });
    const missingParts = listMissingParts(server, uploadId, sizeBytes).map(({ index, key }) => ({
      index,
      url: server.media.signUrl(key),
    }));
    return { document, missingParts };
  },

  /** The document stays `converting` until the test calls `completeConversion`. */
  completeUpload(server, { documentId, uploadId }, claims) {
    authenticateManager(server, claims);
    const document = server.requireRecord('documents', documentId);
    if (!document.upload) return { document };
    if (listMissingParts(server, uploadId, document.upload.sizeBytes).length > 0) {
      throw new AppError('upload-incomplete', `upload ${uploadId} lacks parts`);
    }
    const fields = { status: 'converting', error: null, errorCode: null } as const;
    return { document: server.updateRecord('documents', documentId, fields) };
  },

  cancelUpload(server, { documentId, uploadId }, claims) {
    authenticateManager(server, claims);
    const document = server.getRecord('documents', documentId);
    if (document?.upload?.id !== uploadId) return {};
    if (document.content) server.setRecord('documents', discardUpload(document));
    else server.deleteRecord('documents', documentId);
    return {};
  },

  assignDocument(server, { documentId, ...assignment }, claims) {
    authenticateManager(server, claims);
    return { document: server.updateRecord('documents', documentId, assignment) };
  },

  deleteDocument(server, { documentId }, claims) {
    authenticateManager(server, claims);
    server.deleteRecord('documents', documentId);
    return {};
  },

  getMediaUrls(server, { requests }, claims) {
    const user = authenticateUser(server, claims);
    const hashes = requests.flatMap(({ source, hashes }) =>
      listReadableHashes(server, user, source).filter((hash) => hashes.includes(hash)),
    );
    return { urls: Object.fromEntries(hashes.map((hash) => [hash, server.media.signUrl(hash)])) };
  },

  publishPresentation: (server, input, claims) => ({
    presentation: publishVersion(server, authenticateManager(server, claims), input),
  }),

  updatePresentation(server, input, claims) {
    authenticateManager(server, claims);
    return { presentation: publishUpdate(server, input) };
  },

  restoreVersion: (server, input, claims) => ({
    presentation: restoreVersion(server, authenticateManager(server, claims), input),
  }),

  setPresentationStatus(server, { presentationId, status }, claims) {
    const user = authenticateManager(server, claims);
    const { createdBy } = server.requireRecord('presentations', presentationId);
    if (createdBy !== user.id) throw new AppError('not-owner', `createdBy is ${createdBy}`);
    return { presentation: server.updateRecord('presentations', presentationId, { status }) };
  },

  revokeEmailLink: (server, { sendId }, claims) => ({
    emailSend: revokeEmailLink(server, authenticateUser(server, claims), sendId),
  }),

  getEmailPreviewUrl: (server, { sendId }, claims) => ({
    url: getEmailPreviewUrl(server, authenticateUser(server, claims), sendId),
  }),

  searchCrmContacts: (server, { query }, claims) => ({
    contacts: searchCrmContacts(server, authenticateUser(server, claims), query),
  }),

  findCrmContactsByEmail: (server, { email }, claims) => ({
    contacts: findCrmContactsByEmail(server, authenticateUser(server, claims), email),
  }),

  retryCrmLog: (server, input, claims) => ({
    request: retryCrmLog(server, authenticateUser(server, claims), input),
  }),

  ensureConversation: (server, input, claims) => ({
    conversation: ensureConversation(server, authenticateUser(server, claims), input),
  }),

  updateGroup: (server, input, claims) => ({
    conversation: updateGroup(server, authenticateUser(server, claims), input),
  }),

  leaveGroup(server, { conversationId }, claims) {
    leaveGroup(server, authenticateUser(server, claims), conversationId);
    return {};
  },

  beginCrmConnection: (server, _input, claims) =>
    beginCrmConnection(authenticateUser(server, claims)),

  getCrmConnection: (server, _input, claims) =>
    getCrmConnection(server, authenticateUser(server, claims)),

  disconnectCrm: (server, _input, claims) =>
    disconnectCrm(server, authenticateUser(server, claims)),

  getReport: (server, input, claims) => getReport(server, authenticateUser(server, claims), input),

  listAnswerValues: (server, input, claims) =>
    listAnswerValues(server, authenticateUser(server, claims), input),

  listReportSessions: (server, input, claims) =>
    listReportSessions(server, authenticateUser(server, claims), input),

  listReportEmails: (server, input, claims) =>
    listReportEmails(server, authenticateUser(server, claims), input),

  rebuildReports: (server, _input, claims) => rebuildReports(authenticateUser(server, claims)),

  getSystemMetrics: (server, _input, claims) =>
    getSystemMetrics(server, authenticateUser(server, claims)),

  previewErasure: (server, { address }, claims) =>
    previewErasure(server, authenticateUser(server, claims), address),

  eraseClient: (server, input, claims) => ({
    erasure: eraseClient(server, authenticateUser(server, claims), input),
  }),

  listErasures: (server) => ({ erasures: listErasures(server) }),

  eraseMeeting(server, { sessionId }, claims) {
    eraseMeeting(server, authenticateUser(server, claims), sessionId);
    return {};
  },

  listMeetings: (server, input, claims) => ({
    meetings: listMeetings(server, authenticateUser(server, claims), input),
  }),

  getServerTime: () => ({ time: Date.now() }),

  assignPresentation(server, { presentationId, ...assignment }, claims) {
    authenticateManager(server, claims);
    return { presentation: server.updateRecord('presentations', presentationId, assignment) };
  },
};

export function handleCall<Name extends CallableName>(
  server: FakeServer,
  claims: TokenClaims | null,
  name: Name,
  input: unknown,
): CallableOutput<Name> {
  const result = callables[name].input.safeParse(input);
  if (!result.success) throw new AppError('invalid-input', result.error.message);
  return handlers[name](server, result.data as ParsedInput<Name>, claims);
}

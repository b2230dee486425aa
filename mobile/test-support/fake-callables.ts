import {
  AppError,
  type CallableName,
  type CallableOutput,
  callables,
  type ParsedInput,
} from '@deckroam/domain';

import type { TokenClaims } from '@/services/backend';

import { createAdministrationHandlers } from './fake-administration';
import {
  authenticateManager,
  authenticateUser,
  type Handlers,
  signInHandlers,
} from './fake-authentication';
import { publishVersion } from './fake-content';
import { ensureConversation, leaveGroup, updateGroup } from './fake-conversations';
import { beginCrmConnection, disconnectCrm, getCrmConnection } from './fake-crm-connection';
import { findCrmContactsByEmail, retryCrmLog, searchCrmContacts } from './fake-crm-logging';
import { documentHandlers } from './fake-documents';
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
import type { FakeServer } from './fake-server';

const handlers: Handlers = {
  ...signInHandlers,
  ...documentHandlers,
  ...createAdministrationHandlers(authenticateUser),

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

import type { CallableName, CallableOutput, ParsedInput, User } from '@deckroam/domain';
import type { CallableRequest } from 'firebase-functions/https';

import { authenticateUser, identifyTokenHolder, identifyUser } from '../auth/authenticate';
import { issueCredentials } from '../auth/issue-credentials';
import { requestSignInCode } from '../auth/request-sign-in-code';
import { verifySignInCode } from '../auth/verify-sign-in-code';
import { beginCrmConnection } from '../crm/connection/authorisations';
import { disconnectCrm, getCrmConnection } from '../crm/connection/connections';
import { findCrmContactsByEmail, searchCrmContacts } from '../crm/contacts/search-contacts';
import { retryCrmLog } from '../crm/logging/retry-crm-log';
import { assignDocument } from '../documents/assign-document';
import { beginUpload } from '../documents/begin-upload';
import { cancelUpload } from '../documents/cancel-upload';
import { completeUpload } from '../documents/complete-upload';
import { deleteDocument } from '../documents/delete-document';
import { eraseClient, listErasures } from '../erasure/erase-client';
import { eraseMeeting, listMeetings } from '../erasure/meetings';
import { previewErasure } from '../erasure/preview-erasure';
import { getMediaUrls } from '../media/get-media-urls';
import { ensureConversation } from '../messages/ensure-conversation';
import { leaveGroup, updateGroup } from '../messages/groups';
import { getSystemMetrics } from '../metrics/get-system-metrics';
import { updateOrganisation } from '../organisations/update-organisation';
import { assignPresentation } from '../presentations/assign-presentation';
import { publishPresentation } from '../presentations/publish-presentation';
import { restoreVersion } from '../presentations/restore-version';
import { setPresentationStatus } from '../presentations/set-presentation-status';
import { updatePresentation } from '../presentations/update-presentation';
import { getReport } from '../reports/get-report';
import { listAnswerValues } from '../reports/list-answer-values';
import { listReportEmails, listReportSessions } from '../reports/list-report-records';
import { rebuildReports } from '../reports/rebuild-reports';
import type { ServerContext } from '../server-context';
import { getEmailPreviewUrl, revokeEmailLink } from '../share/link-callables';
import { deleteTeam, saveTeam, setTeamMembers } from '../teams/team-callables';
import { deleteAccount } from '../users/delete-account';
import { cancelInvitation, resendInvitation } from '../users/invitations';
import { inviteUsers } from '../users/invite-users';
import { transferContent, transferItem } from '../users/transfer-content';
import { setUserActive, updateUser } from '../users/update-user';
import { uploadLateSessions } from '../users/upload-late-sessions';

type Handler<Name extends CallableName, Caller> = (
  context: ServerContext,
  caller: Caller,
  input: ParsedInput<Name>,
) => Promise<CallableOutput<Name>>;

/** A client can send any `X-Forwarded-For` entries, but Google's front end appends the last. */
function getClientIpAddress({ rawRequest }: CallableRequest): string {
  const forwardedFor = String(rawRequest.headers['x-forwarded-for'] ?? '');
  return forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
}

function requireUser<Name extends CallableName>(
  handler: Handler<Name, User>,
): Handler<Name, CallableRequest> {
  return async (context, request, input) =>
    handler(context, await authenticateUser(context, request.auth?.token), input);
}

export const HANDLERS: { [Name in CallableName]: Handler<Name, CallableRequest> } = {
  requestSignInCode: (context, request, input) =>
    requestSignInCode(context, getClientIpAddress(request), input),
  verifySignInCode: (context, _request, input) => verifySignInCode(context, input),
  exchangeToken: async (context, request) =>
    issueCredentials(context, await identifyUser(context, request.auth?.token)),
  uploadLateSessions: async (context, request, input) =>
    uploadLateSessions(context, await identifyTokenHolder(context, request.auth?.token), input),
  inviteUsers: requireUser<'inviteUsers'>(inviteUsers),
  resendInvitation: requireUser<'resendInvitation'>(resendInvitation),
  cancelInvitation: requireUser<'cancelInvitation'>(cancelInvitation),
  updateUser: requireUser<'updateUser'>(updateUser),
  setUserActive: requireUser<'setUserActive'>(setUserActive),
  saveTeam: requireUser<'saveTeam'>(saveTeam),
  deleteTeam: requireUser<'deleteTeam'>(deleteTeam),
  setTeamMembers: requireUser<'setTeamMembers'>(setTeamMembers),
  updateOrganisation: requireUser<'updateOrganisation'>(updateOrganisation),
  transferContent: requireUser<'transferContent'>(transferContent),
  transferItem: requireUser<'transferItem'>(transferItem),
  deleteAccount: requireUser<'deleteAccount'>(deleteAccount),
  beginUpload: requireUser<'beginUpload'>(beginUpload),
  completeUpload: requireUser<'completeUpload'>(completeUpload),
  cancelUpload: requireUser<'cancelUpload'>(cancelUpload),
  assignDocument: requireUser<'assignDocument'>(assignDocument),
  deleteDocument: requireUser<'deleteDocument'>(deleteDocument),
  getMediaUrls: requireUser<'getMediaUrls'>(getMediaUrls),
  publishPresentation: requireUser<'publishPresentation'>(publishPresentation),
  updatePresentation: requireUser<'updatePresentation'>(updatePresentation),
  restoreVersion: requireUser<'restoreVersion'>(restoreVersion),
  setPresentationStatus: requireUser<'setPresentationStatus'>(setPresentationStatus),
  revokeEmailLink: requireUser<'revokeEmailLink'>(revokeEmailLink),
  getEmailPreviewUrl: requireUser<'getEmailPreviewUrl'>(getEmailPreviewUrl),
  ensureConversation: requireUser<'ensureConversation'>(ensureConversation),
  updateGroup: requireUser<'updateGroup'>(updateGroup),
  leaveGroup: requireUser<'leaveGroup'>(leaveGroup),
  beginCrmConnection: requireUser<'beginCrmConnection'>(beginCrmConnection),
  getCrmConnection: requireUser<'getCrmConnection'>(getCrmConnection),
  disconnectCrm: requireUser<'disconnectCrm'>(disconnectCrm),
  searchCrmContacts: requireUser<'searchCrmContacts'>(searchCrmContacts),
  findCrmContactsByEmail: requireUser<'findCrmContactsByEmail'>(findCrmContactsByEmail),
  retryCrmLog: requireUser<'retryCrmLog'>(retryCrmLog),
  getSystemMetrics: requireUser<'getSystemMetrics'>(getSystemMetrics),
  previewErasure: requireUser<'previewErasure'>(previewErasure),
  eraseClient: requireUser<'eraseClient'>(eraseClient),
  listErasures: requireUser<'listErasures'>(listErasures),
  eraseMeeting: requireUser<'eraseMeeting'>(eraseMeeting),
  listMeetings: requireUser<'listMeetings'>(listMeetings),
  getReport: requireUser<'getReport'>(getReport),
  listAnswerValues: requireUser<'listAnswerValues'>(listAnswerValues),
  listReportSessions: requireUser<'listReportSessions'>(listReportSessions),
  listReportEmails: requireUser<'listReportEmails'>(listReportEmails),
  rebuildReports: requireUser<'rebuildReports'>(rebuildReports),
  getServerTime: requireUser<'getServerTime'>(async (context) => ({ time: context.getTime() })),
  assignPresentation: requireUser<'assignPresentation'>(assignPresentation),
};

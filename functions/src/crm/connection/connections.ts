import type { CrmConnection, User } from '@deckroam/domain';

import { getCallbackUrl } from './authorisations';
import {
  type ConnectionRecord,
  decryptCredentials,
  getAuthorisations,
  getConnections,
} from './connection-records';
import { revokeToken } from './revocations';
import { recordAuditEvent } from '../../audit/record-audit-event';
import { assertAdministrator } from '../../auth/authorisation';
import type { ServerContext } from '../../server-context';
import { getCollection } from '../../store/records';

function describeConnection(
  context: ServerContext,
  connection: ConnectionRecord | undefined,
): CrmConnection {
  const callbackUrl = getCallbackUrl(context);
  if (!connection) return { status: 'disconnected', account: null, callbackUrl };
  const { instanceUrl, username, clientId, loginUrl, connectedAt } = connection;
  return {
    status: decryptCredentials(context, connection) ? connection.status : 'reconnect-needed',
    account: { instanceUrl, username, clientId, loginUrl, connectedAt },
    callbackUrl,
  };
}

/** Stores `connection`, or deletes the stored one given null, and revokes the previous grant. */
export async function replaceConnection(
  context: ServerContext,
  actor: User,
  connection: ConnectionRecord | null,
): Promise<void> {
  const { orgId } = actor;
  const organisationReference = getCollection(context.firestore, 'organisations').doc(orgId);
  const reference = getConnections(context).doc(orgId);
  const previous = await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const organisation = (await transaction.get(organisationReference)).data();
    if (!organisation) throw new Error(`organisation ${orgId} of user ${actor.id} is missing`);
    if (!connection && !snapshot.exists && !organisation.crmConnected) return undefined;

    if (connection) transaction.set(reference, connection);
    else transaction.delete(reference);
    transaction.update(organisationReference, {
      crmConnected: connection !== null,
      crmInstanceUrl: connection?.instanceUrl ?? null,
    });
    recordAuditEvent(context, transaction, {
      actor,
      action: connection ? 'crm-connected' : 'crm-disconnected',
      target: { kind: 'organisation', id: orgId, name: organisation.name },
      detail: connection ? new URL(connection.instanceUrl).host : '',
    });
    return snapshot.data();
  });
  if (previous?.status !== 'connected') return;

  const previousToken = decryptCredentials(context, previous)?.refreshToken;
  const currentToken = connection && decryptCredentials(context, connection)?.refreshToken;
  if (previousToken && previousToken !== currentToken) {
    await revokeToken(context, previous, previousToken);
  }
}

export async function getCrmConnection(
  context: ServerContext,
  caller: User,
): Promise<CrmConnection> {
  assertAdministrator(caller);
  const snapshot = await getConnections(context).doc(caller.orgId).get();
  return describeConnection(context, snapshot.data());
}

export async function disconnectCrm(context: ServerContext, caller: User): Promise<CrmConnection> {
  assertAdministrator(caller);
  await getAuthorisations(context).doc(caller.orgId).delete();
  await replaceConnection(context, caller, null);
  return describeConnection(context, undefined);
}

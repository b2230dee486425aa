import { AppError, type CrmLogRequest } from '@deckroam/domain';
import { z } from 'zod';

import { getTaskMarker } from './task-content';
import type { ServerContext } from '../../server-context';
import { requestSalesforce, SalesforceError } from '../salesforce-client';
import { escapeLikeText, parseResponse, queryRecords, quoteText } from '../soql';

/** Refusals that a Task without `OwnerId` can avoid. */
const OWNER_ERROR_CODES = [
  'INACTIVE_OWNER_OR_USER',
  'TRANSFER_REQUIRES_READ',
  'INSUFFICIENT_ACCESS_ON_CROSS_REFERENCE_ENTITY',
];

const idRecordSchema = z.object({ Id: z.string() });

export async function findTaskId(
  context: ServerContext,
  { id, orgId, contactId }: CrmLogRequest,
): Promise<string | undefined> {
  const filter = `WhoId = ${quoteText(contactId)} AND Subject LIKE '%${escapeLikeText(getTaskMarker(id))}'`;
  const query = `SELECT Id FROM Task WHERE ${filter} LIMIT 1`;
  return (await queryRecords(context, orgId, idRecordSchema, query))[0]?.Id;
}

export async function getClosedStatus(context: ServerContext, orgId: string): Promise<string> {
  const query = 'SELECT ApiName FROM TaskStatus WHERE IsClosed = true ORDER BY SortOrder';
  const statuses = await queryRecords(context, orgId, z.object({ ApiName: z.string() }), query);
  const status = statuses.find(({ ApiName }) => ApiName === 'Completed') ?? statuses[0];
  if (!status) throw new AppError('crm-status-missing', `orgId ${orgId} has no closed TaskStatus`);
  return status.ApiName;
}

/** Users can share an address. Among several, only one whose `Username` is `email` is chosen. */
export async function findOwnerId(
  context: ServerContext,
  orgId: string,
  email: string,
): Promise<string | undefined> {
  const filter = `Email = ${quoteText(email)} AND IsActive = true AND UserType = 'Standard'`;
  const query = `SELECT Id, Username FROM User WHERE ${filter}`;
  const userSchema = idRecordSchema.extend({ Username: z.string() });
  const users = await queryRecords(context, orgId, userSchema, query);
  return users.find(({ Username }) => users.length === 1 || Username.toLowerCase() === email)?.Id;
}

/** Returns the Task's id. The connected user owns the Task when Salesforce refuses `ownerId`. */
export async function createTask(
  context: ServerContext,
  orgId: string,
  fields: object,
  ownerId?: string,
): Promise<string> {
  try {
    const body = await requestSalesforce(context, orgId, {
      method: 'POST',
      path: '/sobjects/Task',
      body: { ...fields, OwnerId: ownerId },
    });
    return parseResponse(z.object({ id: z.string() }), body).id;
  } catch (error) {
    const isOwnerRefused =
      error instanceof SalesforceError && OWNER_ERROR_CODES.includes(error.errorCode ?? '');
    if (!ownerId || !isOwnerRefused) throw error;
    return createTask(context, orgId, fields);
  }
}

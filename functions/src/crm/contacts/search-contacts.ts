import {
  type CallableOutput,
  type CrmContact,
  LIMITS,
  type ParsedInput,
  type User,
} from '@deckroam/domain';
import { z } from 'zod';

import type { ServerContext } from '../../server-context';
import { requestSalesforce } from '../salesforce-client';
import { escapeLikeText, parseResponse, queryRecords, quoteText } from '../soql';
import { consumeUserQuota } from '../user-quota';

const RESULT_LIMIT = 25;
const FIELDS = ['Id', 'Name', 'Email', 'Account.Name'];

const contactSchema = z
  .object({
    Id: z.string(),
    Name: z.string(),
    Email: z.string().nullish(),
    Account: z.object({ Name: z.string() }).nullish(),
  })
  .transform(({ Id, Name, Email, Account }): CrmContact => ({
    id: Id,
    name: Name,
    company: Account?.Name ?? '',
    email: Email?.toLowerCase() ?? null,
  }));

function queryContacts(context: ServerContext, orgId: string, filter: string) {
  const query = `SELECT ${FIELDS.join(', ')} FROM Contact WHERE ${filter} ORDER BY Name LIMIT ${RESULT_LIMIT}`;
  return queryRecords(context, orgId, contactSchema, query);
}

/** Terms hold no reserved SOSL character, and the wildcard keeps `and` or `or` from being an operator. */
function listSearchTerms(query: string): string[] {
  const words = query.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => word.length >= LIMITS.crmSearchMinimumLength)
    .map((word) => `${word}*`);
}

async function searchIndex(context: ServerContext, orgId: string, query: string) {
  const terms = listSearchTerms(query);
  if (terms.length === 0 || query.includes('@')) return [];
  const body = await requestSalesforce(context, orgId, {
    method: 'POST',
    path: '/parameterizedSearch',
    body: {
      q: terms.join(' '),
      fields: FIELDS,
      sobjects: [{ name: 'Contact' }],
      overallLimit: RESULT_LIMIT,
    },
  });
  return parseResponse(z.object({ searchRecords: z.array(contactSchema) }), body).searchRecords;
}

/** Finds what the search index cannot: punctuation, the account's name and unindexed contacts. */
function queryByPrefix(context: ServerContext, orgId: string, query: string) {
  const fields = query.includes('@') ? ['Email'] : ['LastName', 'Email', 'Account.Name'];
  // A phone's keyboard types a curly apostrophe.
  const prefix = escapeLikeText(query.replaceAll('’', "'"));
  const filter = fields.map((field) => `${field} LIKE '${prefix}%'`).join(' OR ');
  return queryContacts(context, orgId, filter);
}

export async function searchCrmContacts(
  context: ServerContext,
  caller: User,
  { query }: ParsedInput<'searchCrmContacts'>,
): Promise<CallableOutput<'searchCrmContacts'>> {
  if (query.length < LIMITS.crmSearchMinimumLength) return { contacts: [] };
  await consumeUserQuota(context, caller.id);
  const indexMatches = await searchIndex(context, caller.orgId, query);
  if (indexMatches.length >= RESULT_LIMIT) return { contacts: indexMatches };
  const prefixMatches = (await queryByPrefix(context, caller.orgId, query)).filter(
    ({ id }) => !indexMatches.some((contact) => contact.id === id),
  );
  return { contacts: [...indexMatches, ...prefixMatches].slice(0, RESULT_LIMIT) };
}

export async function findCrmContactsByEmail(
  context: ServerContext,
  caller: User,
  { email }: ParsedInput<'findCrmContactsByEmail'>,
): Promise<CallableOutput<'findCrmContactsByEmail'>> {
  await consumeUserQuota(context, caller.id);
  return { contacts: await queryContacts(context, caller.orgId, `Email = ${quoteText(email)}`) };
}

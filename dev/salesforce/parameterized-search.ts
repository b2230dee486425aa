import { foldText } from '@deckroam/domain';
import { z } from 'zod';

import { ApiError } from './api-error';
import type { OrgData } from './org-data';
import { selectFields } from './soql';

/** SOSL's reserved characters, other than the wildcard `*`. */
const RESERVED_CHARACTER = /[?&|!{}[\]()^~:\\"'+-]/;
const OPERATOR = /^(and|or|not)$/i;

const searchSchema = z.object({
  q: z.string(),
  fields: z.array(z.string()),
  sobjects: z.tuple([z.object({ name: z.literal('Contact') })]),
  overallLimit: z.number().max(2000).default(2000),
});

function splitTokens(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

function matchesTerm(tokens: string[], term: string): boolean {
  return splitTokens(term).every((part) =>
    tokens.some((token) => (term.endsWith('*') ? token.startsWith(part) : token === part)),
  );
}

/** Searches contacts' own text fields. Refuses the SOSL syntax that it does not implement. */
export function runSearch(data: OrgData, body: unknown) {
  const { q, fields, overallLimit } = searchSchema.parse(body);
  const terms = q.trim().split(/\s+/);
  if (q.replace(/[*\s]/g, '').length < 2) {
    throw new ApiError('INVALID_SEARCH', `search term must be longer than one character: ${q}`);
  }
  if (RESERVED_CHARACTER.test(q) || terms.some((term) => OPERATOR.test(term))) {
    throw new ApiError('MALFORMED_SEARCH', `unexpected token in: ${q}`);
  }
  const contacts = data.records.Contact.filter(({ Name, Email }) => {
    const tokens = splitTokens(`${Name} ${Email ?? ''}`);
    return terms.every((term) => matchesTerm(tokens, term));
  });
  return {
    searchRecords: contacts
      .slice(0, overallLimit)
      .map((contact) => selectFields('Contact', contact, fields)),
  };
}

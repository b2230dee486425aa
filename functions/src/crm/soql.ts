import { AppError } from '@deckroam/domain';
import { z } from 'zod';

import { requestSalesforce } from './salesforce-client';
import type { ServerContext } from '../server-context';

function escapeText(text: string): string {
  return text.replace(/[\\'"]/g, '\\$&').replace(/[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/gu, ' ');
}

/** Returns a SOQL string literal. A control character becomes a space. */
export function quoteText(text: string): string {
  return `'${escapeText(text)}'`;
}

/** Escapes `text` for use inside the quotes of a LIKE pattern. */
export function escapeLikeText(text: string): string {
  return escapeText(text).replace(/[%_]/g, '\\$&');
}

export function parseResponse<Schema extends z.ZodType>(schema: Schema, body: unknown) {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new AppError('crm-unavailable', `unexpected response body: ${result.error.message}`);
}

export async function queryRecords<Schema extends z.ZodType>(
  context: ServerContext,
  orgId: string,
  recordSchema: Schema,
  query: string,
): Promise<z.output<Schema>[]> {
  const path = `/query?q=${encodeURIComponent(query)}`;
  const body = await requestSalesforce(context, orgId, { method: 'GET', path });
  return parseResponse(z.object({ records: z.array(recordSchema) }), body).records;
}

import { type Client, foldText } from '@deckroam/domain';

import { normaliseText, parseQuery } from '@/lib/search/search-text';

const RECENT_CLIENT_COUNT = 8;

export function getClient({ clientName, clientCompany, clientEmail }: Client): Client {
  return { clientName, clientCompany, clientEmail };
}

/** Lists what is known about `client`, in the order name, company, email. */
export function listClientDetails({ clientName, clientCompany, clientEmail }: Client): string[] {
  return [clientName, clientCompany, clientEmail ?? ''].filter(Boolean);
}

/** Returns the name and company, else the email, else the empty string. */
export function formatClient({ clientName, clientCompany, clientEmail }: Client): string {
  return [clientName, clientCompany].filter(Boolean).join(', ') || (clientEmail ?? '');
}

/** Keeps the records whose client has every word of `query`, ignoring case and accents. */
export function searchByClient<Item extends Client>(records: Item[], query: string): Item[] {
  if (query.trim() === '') return records;
  const terms = parseQuery(query);
  return records.filter((record) => {
    const text = normaliseText(listClientDetails(record).join(' '));
    return terms.length > 0 && terms.every((term) => text.includes(term));
  });
}

/** Lists the distinct clients of `records`, which must be ordered newest first. */
export function listRecentClients(records: Client[]): Client[] {
  const clients: Client[] = [];
  for (const record of records) {
    if (clients.length === RECENT_CLIENT_COUNT) break;
    const isListed = clients.some((client) => isSameClient(client, record));
    if (formatClient(record) !== '' && !isListed) clients.push(getClient(record));
  }
  return clients;
}

export function isSameClient(first: Client, second: Client): boolean {
  if (first.clientEmail && second.clientEmail) return first.clientEmail === second.clientEmail;
  return foldText(formatClient(first)) === foldText(formatClient(second));
}

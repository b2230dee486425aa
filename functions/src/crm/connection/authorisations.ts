import { createHash, randomBytes } from 'node:crypto';

import {
  type CallableOutput,
  CRM_LOGIN_URLS,
  type CrmAppSettings,
  idSchema,
  parseMyDomain,
  type User,
} from '@deckroam/domain';
import { z } from 'zod';

import { type AuthorisationRecord, getAuthorisations } from './connection-records';
import { decryptJson, encryptJson } from './encryption';
import { assertAdministrator } from '../../auth/authorisation';
import type { ServerContext } from '../../server-context';
import { resolveAllowedUrl } from '../salesforce-http';

export const CALLBACK_PATH = '/salesforce/callback';

const STATE_LIFETIME_MS = 15 * 60_000;

const secretsSchema = z.object({ clientSecret: z.string(), codeVerifier: z.string() });

export type Authorisation = AuthorisationRecord & z.infer<typeof secretsSchema>;

export function getCallbackUrl(context: ServerContext): string {
  return `${context.publicUrl}${CALLBACK_PATH}`;
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

function createRandomText(): string {
  return randomBytes(32).toString('base64url');
}

export async function beginCrmConnection(
  context: ServerContext,
  caller: User,
  { clientId, clientSecret, environment, myDomain }: CrmAppSettings,
): Promise<CallableOutput<'beginCrmConnection'>> {
  assertAdministrator(caller);
  const { orgId } = caller;
  const loginUrl =
    environment === 'my-domain'
      ? z.string().parse(parseMyDomain(myDomain))
      : CRM_LOGIN_URLS[environment];
  const state = `${orgId}.${createRandomText()}`;
  const codeVerifier = createRandomText();
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: getCallbackUrl(context),
    scope: 'api refresh_token',
    // The browser may be signed in as a user other than the one who is to be connected.
    prompt: 'login consent',
    state,
    code_challenge: hashText(codeVerifier),
    code_challenge_method: 'S256',
  });
  const url = resolveAllowedUrl(context, `${loginUrl}/services/oauth2/authorize?${query}`);

  const secrets = { clientSecret, codeVerifier };
  await getAuthorisations(context)
    .doc(orgId)
    .set({
      orgId,
      userId: caller.id,
      stateHash: hashText(state),
      loginUrl,
      clientId,
      encryptedSecrets: encryptJson(context.crmEncryptionSecret, orgId, secrets),
      expiresAt: context.getTime() + STATE_LIFETIME_MS,
    });
  return { authorisationUrl: url };
}

/** Deletes and returns the flow of `state`. Returns null if it is unknown, used or expired. */
export async function consumeAuthorisation(
  context: ServerContext,
  state: string,
): Promise<Authorisation | null> {
  const orgId = idSchema.safeParse(state.split('.')[0]).data;
  if (!orgId) return null;

  const reference = getAuthorisations(context).doc(orgId);
  const record = await context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.stateHash !== hashText(state)) return null;
    transaction.delete(reference);
    return stored;
  });
  if (!record || record.expiresAt <= context.getTime()) return null;

  const secrets = decryptJson(context.crmEncryptionSecret, orgId, record.encryptedSecrets);
  return { ...record, ...secretsSchema.parse(secrets) };
}

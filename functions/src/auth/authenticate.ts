import { AppError, assertUserActive, type User } from '@deckroam/domain';

import type { ServerContext } from '../server-context';
import { getRecord } from '../store/records';

/** The claims of a verified ID token. */
export interface TokenClaims {
  uid: string;
  orgId?: unknown;
  role?: unknown;
}

/** Returns the user that `claims` identifies, even a deactivated one. */
export async function identifyTokenHolder(
  context: ServerContext,
  claims: TokenClaims | undefined,
): Promise<User> {
  if (!claims) throw new AppError('unauthenticated', 'the request has no ID token');
  const user = await getRecord(context.firestore, 'users', claims.uid);
  if (!user || user.orgId !== claims.orgId) {
    throw new AppError('unauthenticated', `uid ${claims.uid} is not a user of the token's orgId`);
  }
  return user;
}

/** Returns the active user that `claims` identifies, whatever role they state. */
export async function identifyUser(
  context: ServerContext,
  claims: TokenClaims | undefined,
): Promise<User> {
  const user = await identifyTokenHolder(context, claims);
  assertUserActive(user);
  return user;
}

/** Applies the same check as `isMember` in firestore.rules. */
export async function authenticateUser(
  context: ServerContext,
  claims: TokenClaims | undefined,
): Promise<User> {
  const user = await identifyUser(context, claims);
  if (user.role !== claims?.role) {
    throw new AppError('stale-token', `the token's role differs from role ${user.role}`);
  }
  return user;
}

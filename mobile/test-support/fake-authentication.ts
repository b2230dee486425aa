import {
  AppError,
  assertUserActive,
  type CallableName,
  type CallableOutput,
  canManageContent,
  canSignIn,
  type ParsedInput,
  type User,
} from '@deckroam/domain';

import type { TokenClaims } from '@/services/backend';

import { type FakeServer, SIGN_IN_CODE } from './fake-server';

type Handler<Name extends CallableName> = (
  server: FakeServer,
  input: ParsedInput<Name>,
  claims: TokenClaims | null,
) => CallableOutput<Name>;

export type Handlers = { [Name in CallableName]: Handler<Name> };

function identifyUser(server: FakeServer, claims: TokenClaims | null): User {
  const user = claims && server.getRecord('users', claims.userId);
  if (!user) throw new AppError('unauthenticated', 'the request has no valid token');
  assertUserActive(user);
  return user;
}

export function authenticateUser(server: FakeServer, claims: TokenClaims | null): User {
  const user = identifyUser(server, claims);
  if (user.role !== claims?.role) throw new AppError('stale-token', `role is ${user.role}`);
  return user;
}

export function authenticateManager(server: FakeServer, claims: TokenClaims | null): User {
  const user = authenticateUser(server, claims);
  if (!canManageContent(user)) throw new AppError('permission-denied', `role is ${user.role}`);
  return user;
}

export function getClaims({ id, orgId, role }: User): TokenClaims {
  return { userId: id, orgId, role };
}

function issueCredentials(server: FakeServer, user: User) {
  const organisation = server.requireRecord('organisations', user.orgId);
  return { customToken: JSON.stringify(getClaims(user)), user, organisation };
}

export const signInHandlers = {
  requestSignInCode(server, { email }) {
    server.signInCodes.set(email, SIGN_IN_CODE);
    return {};
  },

  verifySignInCode(server, { email, code }) {
    const user = server.listRecords('users').find((candidate) => candidate.email === email);
    if (!user || !canSignIn(user, Date.now()) || server.signInCodes.get(email) !== code) {
      throw new AppError('sign-in-code-invalid', 'code is wrong or used');
    }
    server.signInCodes.delete(email);
    const acceptedUser =
      user.invitedAt === null ? user : server.updateRecord('users', user.id, { invitedAt: null });
    return issueCredentials(server, acceptedUser);
  },

  exchangeToken: (server, _input, claims) => issueCredentials(server, identifyUser(server, claims)),
} satisfies Partial<Handlers>;

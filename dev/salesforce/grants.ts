import { randomUUID } from 'node:crypto';

interface Grant {
  clientId: string;
  /** Null once the session has expired. */
  accessToken: string | null;
  refreshToken: string;
  isRevoked: boolean;
}

export type GrantStore = ReturnType<typeof createGrantStore>;

/** Holds the OAuth grants in memory, with refresh token rotation. */
export function createGrantStore() {
  /** Rotated tokens stay as keys, so that their reuse is detected. */
  const grantsByRefreshToken = new Map<string, Grant>();

  const listGrants = (clientId?: string) =>
    [...new Set(grantsByRefreshToken.values())].filter(
      (grant) => !grant.isRevoked && (clientId === undefined || grant.clientId === clientId),
    );

  function rotateTokens(grant: Grant) {
    grant.accessToken = `access-${randomUUID()}`;
    grant.refreshToken = `refresh-${randomUUID()}`;
    grantsByRefreshToken.set(grant.refreshToken, grant);
    return { access_token: grant.accessToken, refresh_token: grant.refreshToken };
  }

  const createGrant = (clientId: string) =>
    rotateTokens({ clientId, accessToken: null, refreshToken: '', isRevoked: false });

  return {
    createGrant,

    /** Returns null for `invalid_grant`. Reuse of a rotated token revokes its grant. */
    refreshGrant(clientId: string, refreshToken: string) {
      const grant = grantsByRefreshToken.get(refreshToken);
      // An unknown token is from before a restart, which a connection must survive.
      if (!grant) return createGrant(clientId);
      if (grant.refreshToken !== refreshToken) grant.isRevoked = true;
      return grant.isRevoked ? null : rotateTokens(grant);
    },

    revokeToken(refreshToken: string): void {
      const grant = grantsByRefreshToken.get(refreshToken);
      if (grant) grant.isRevoked = true;
    },

    isAuthorised: (header: string | undefined) =>
      listGrants().some(({ accessToken }) => accessToken && header === `Bearer ${accessToken}`),

    countGrants: () => listGrants().length,

    /** Without `clientId`, affects every app. */
    expireSessions(clientId?: string): void {
      for (const grant of listGrants(clientId)) grant.accessToken = null;
    },

    /** Without `clientId`, affects every app. */
    revokeGrants(clientId?: string): void {
      for (const grant of listGrants(clientId)) grant.isRevoked = true;
    },
  };
}

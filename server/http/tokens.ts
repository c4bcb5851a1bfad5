import { createHmac, randomBytes } from 'node:crypto';
import type { Role } from '@chalkline/domain/access';
import type { JWT } from '@fastify/jwt';
import { LruMap } from 'toad-cache';
import { days, minutes, type Clock } from '../time';
import { unauthorized } from './errors';

interface Claims {
  access: { sid: string; sub?: string; role: Role | null };
  refresh: { sid: string; generation: number };
}

interface CommonClaims {
  kind: string;
  exp: number;
}

const rememberedTokenCount = 5000;

export const lifetimes = { access: minutes(15), refresh: days(90) };

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(jwt: JWT, key: string, clock: Clock) {
  // Only the signature check is remembered. Expiry and the sign-in itself are checked on every request.
  const claimsByToken = new LruMap<CommonClaims>(rememberedTokenCount);

  function decode(token: string) {
    try {
      const claims = claimsByToken.get(token) ?? jwt.verify<CommonClaims>(token);
      claimsByToken.set(token, claims);
      return claims;
    } catch {
      throw unauthorized();
    }
  }

  return {
    sign<Kind extends keyof Claims>(kind: Kind, claims: Claims[Kind]): string {
      const iat = Math.floor(clock.now() / 1000);
      const jti = randomBytes(6).toString('base64url');
      return jwt.sign({ ...claims, kind, jti, iat, exp: iat + lifetimes[kind] / 1000 });
    },

    verify<Kind extends keyof Claims>(kind: Kind, token: string): Claims[Kind] {
      const claims = decode(token);
      if (claims.kind !== kind || claims.exp * 1000 <= clock.now()) throw unauthorized();
      return claims as typeof claims & Claims[Kind];
    },

    /** Keyed, so that a copy of the database alone cannot be used to try all million codes. */
    digest: (secret: string) => createHmac('sha256', key).update(`secret:${secret}`).digest('base64url'),
  };
}

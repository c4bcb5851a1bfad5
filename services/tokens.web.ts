// A browser stores no token where a script could read it: the access token stays in memory, and the
// server keeps the refresh token in an HttpOnly cookie.
import { cookieHeader } from '@chalkline/domain/auth';
import type * as phone from './tokens';

export const signInHeaders = { [cookieHeader]: '1' };
export const loadTokens: typeof phone.loadTokens = async () => ({ accessToken: null, refreshToken: null });
export const storeTokens: typeof phone.storeTokens = async () => undefined;

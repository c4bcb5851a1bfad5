import * as SecureStore from 'expo-secure-store';

export interface Tokens {
  accessToken: string | null;
  refreshToken: string | null;
}

const key = 'chalkline.tokens';

export const signInHeaders: Record<string, string> = {};

export async function loadTokens(): Promise<Tokens | null> {
  return JSON.parse((await SecureStore.getItemAsync(key)) ?? 'null') as Tokens | null;
}

export function storeTokens(tokens: Tokens | null): Promise<void> {
  return tokens ? SecureStore.setItemAsync(key, JSON.stringify(tokens)) : SecureStore.deleteItemAsync(key);
}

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

// A refresh can finish after the screen locks, and a backup must not carry the tokens to another iPhone.
const storeOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function storeTokens(tokens: Tokens | null): Promise<void> {
  return tokens
    ? SecureStore.setItemAsync(key, JSON.stringify(tokens), storeOptions)
    : SecureStore.deleteItemAsync(key);
}

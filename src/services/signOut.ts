import type { SecureStorageAdapter } from '@/device/adapters';
import type { Environment } from '@/device/environment';
import { hasErrorCode } from '@/domain/errors';
import { ApiClient } from '@/network/ApiClient';

import type { Account } from './account';

const TOKENS_TO_REVOKE_KEY = 'pawhail.tokensToRevoke';

async function readTokensToRevoke(storage: SecureStorageAdapter): Promise<string[]> {
  return JSON.parse((await storage.getItem(TOKENS_TO_REVOKE_KEY)) ?? '[]') as string[];
}

/** Signs out at once, offline too. The token is kept only until the server has revoked it. */
export async function signOut(environment: Environment, account: Account): Promise<void> {
  const storage = environment.adapters.secureStorage;
  await storage.setItem(
    TOKENS_TO_REVOKE_KEY,
    JSON.stringify([...(await readTokensToRevoke(storage)), account.token]),
  );
  await account.eraseLocalData();
  await revokeEndedSessions(environment);
}

/** Revoking a session also stops its pushes. A token that fails stays for the next call. */
export async function revokeEndedSessions({
  apiUrl,
  adapters: { secureStorage },
}: Environment): Promise<void> {
  for (const token of await readTokensToRevoke(secureStorage)) {
    try {
      await new ApiClient(apiUrl, { token }).callOperation('delete', '/auth/session');
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) return;
    }
    const remainingTokens = (await readTokensToRevoke(secureStorage)).filter(
      (other) => other !== token,
    );
    await secureStorage.setItem(TOKENS_TO_REVOKE_KEY, JSON.stringify(remainingTokens));
  }
}

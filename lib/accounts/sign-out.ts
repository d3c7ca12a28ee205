import { httpClient, resolveApiUrl } from '../api/client';
import { getDeviceServices } from '../device/services';
import { createSerialQueue } from '../serial-queue';
import { endSession, sessionStore } from '../session/store';

/** The tokens that were signed out on this phone and that the server may still accept. */
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';
const SIGN_OUT_TIMEOUT_MS = 20_000;

// Two queues, so that signing out never waits for a request.
const runUpdate = createSerialQueue();
const runSend = createSerialQueue();

async function readSignedOutTokens(): Promise<string[]> {
  const { secureStorage } = getDeviceServices();
  return JSON.parse((await secureStorage.getItem(SIGNED_OUT_TOKENS_KEY)) ?? '[]');
}

/** Updates run in order, so two of them cannot overwrite each other. */
function updateSignedOutTokens(update: (tokens: string[]) => string[]): Promise<void> {
  return runUpdate(async () => {
    const tokens = update(await readSignedOutTokens());
    await getDeviceServices().secureStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens));
  });
}

/** Returns true once the server no longer accepts `token`. */
async function revokeToken(token: string): Promise<boolean> {
  // `api` would send the current session's token.
  const { status, data } = await httpClient.post(resolveApiUrl('/auth/sign-out'), undefined, {
    headers: { Authorization: `Bearer ${token}` },
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
  return status < 300 || data?.code === 'unauthenticated';
}

async function revokeSignedOutTokens(): Promise<void> {
  for (const token of await readSignedOutTokens()) {
    if (!(await revokeToken(token))) continue;
    await updateSignedOutTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

/** Ends the server's side of each sign-out. Never rejects: a failure waits for the next call. */
export function sendQueuedSignOuts(): Promise<void> {
  return runSend(revokeSignedOutTokens).catch(() => {});
}

/** Signs out at once, with or without a connection. */
export async function signOut(): Promise<void> {
  const { token } = sessionStore.getState();
  if (!token) return;
  await updateSignedOutTokens((tokens) => [...tokens, token]);
  await endSession();
  void sendQueuedSignOuts();
}

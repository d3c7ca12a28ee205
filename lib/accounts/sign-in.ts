import { router } from 'expo-router';
import { Platform } from 'react-native';
import { api } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { User } from '../api/types';
import { getDeviceServices } from '../device/services';
import { finishFlow } from '../navigation';
import { startSession } from '../session/store';
import { applyAccountPreferences, getPreferences } from './profile';
import { getRetryAfterSec } from './sign-in-code';

export interface CodeRequest {
  phone: string;
  /** When a resend is possible, in epoch milliseconds. */
  resendAtMs: number;
  /** False when a code went to `phone` moments ago, so the server sent no new one. */
  isNewCode: boolean;
}

export async function requestCode(phone: string): Promise<CodeRequest> {
  try {
    const { resendAfterSec } = await api.post('/auth/send-code', { body: { phone } });
    return { phone, resendAtMs: Date.now() + resendAfterSec * 1000, isNewCode: true };
  } catch (error) {
    if (getErrorCode(error) !== 'resend_too_soon') throw error;
    const resendAtMs = Date.now() + (getRetryAfterSec(error) ?? 0) * 1000;
    return { phone, resendAtMs, isNewCode: false };
  }
}

/** A new account takes the guest's language and theme. An existing account applies its own. */
export async function signInWithCode(phone: string, code: string): Promise<void> {
  const installId = await getDeviceServices().getInstallId();
  const { token, user } = await api.post('/auth/verify', {
    body: { phone, code, installId, platform: Platform.OS, ...getPreferences() },
  });
  await applyAccountPreferences(user);
  await startSession(token, user);
}

/** Replaces Sign-in or Profile Setup with the screen that `user` needs next. */
export function continueSignIn(user: User, next?: string): void {
  if (user.displayName === null) {
    router.replace({ pathname: '/profile-setup', params: next ? { next } : {} });
  } else if (user.role === 'teacher' && !next) {
    router.dismissTo('/dashboard');
  } else {
    finishFlow(next);
  }
}

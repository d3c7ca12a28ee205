import { router } from 'expo-router';
import { sessionStore } from './session/store';

/** Goes back, or to Home when this screen was opened by a link and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Ends Sign-in or Redeem Code: continues to the path in `next`, or returns to the caller. */
export function finishFlow(next?: string): void {
  // `next` can arrive in a deep link, so only a path inside the app is followed.
  // dismissTo returns to that screen if it is in the stack, and otherwise replaces this one.
  if (next && /^\/[^/\\]/.test(next)) router.dismissTo(next);
  else goBack();
}

export function openSignIn(next?: string): void {
  router.navigate({ pathname: '/sign-in', params: next ? { next } : {} });
}

/**
 * Opens Redeem Code, through Sign-in for a guest, and then continues to `next`. Redeem Code skips
 * itself when the user turns out to have access to `courseId`.
 */
export function openRedeem(params: { courseId?: string; next?: string } = {}): void {
  const query = Object.entries(params)
    .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
    .join('&');
  const href = query ? `/redeem?${query}` : '/redeem';
  if (sessionStore.getState().user) router.navigate(href);
  else openSignIn(href);
}

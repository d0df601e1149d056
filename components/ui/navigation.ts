import { type Href, router } from 'expo-router';

/** A screen that a link opened has no history, so it goes to `fallback`. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

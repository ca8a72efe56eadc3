import { router, type Href } from 'expo-router';

/** After a deep link or a reload there is nothing to go back to, so `fallback` opens instead. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

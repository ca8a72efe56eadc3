import { createRequire } from 'node:module';
import type { LatLng, User } from '@crowd/core';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

// Node loads the app's files as CommonJS, whose named exports `import` cannot see.
export const { diskKeys }: typeof import('../../apps/mobile/src/constants/disk-keys') =
  createRequire(import.meta.url)('../../apps/mobile/src/constants/disk-keys.ts');

const GOOD_FIX_METRES = 10;

export interface PhoneOptions extends BrowserContextOptions {
  /** Already signed in as this person; a new install otherwise. */
  as?: { token: string; user: User };
  /** Where the phone is. With none, location is not allowed. */
  at?: LatLng;
  /** Whether the camera is allowed, as it is unless this says not. */
  camera?: boolean;
  /** The screen to open, such as `place/abc`. */
  path?: string;
}

/** A browser profile of its own, shaped like a phone, in a zone that is not India's. */
export async function openPhone(
  browser: Browser,
  serverUrl: string,
  { as, at, path = '', camera = true, permissions = [], ...options }: PhoneOptions = {},
  prepare?: (page: Page) => void,
): Promise<Page> {
  const localStorage = as
    ? [
        { name: diskKeys.token, value: as.token },
        { name: diskKeys.user, value: JSON.stringify(as.user) },
      ]
    : [];
  const context = await browser.newContext({
    baseURL: `${serverUrl}/app/`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/Los_Angeles',
    geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: GOOD_FIX_METRES },
    permissions: [...permissions, ...(at ? ['geolocation'] : []), ...(camera ? ['camera'] : [])],
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
  });
  const page = await context.newPage();
  prepare?.(page);
  await page.goto(path);
  return page;
}

export function walkTo(page: Page, to: LatLng, accuracy = GOOD_FIX_METRES): Promise<void> {
  return page.context().setGeolocation({ latitude: to.lat, longitude: to.lng, accuracy });
}

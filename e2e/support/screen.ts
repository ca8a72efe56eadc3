import type { Locator, Page } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 568 };

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function textbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

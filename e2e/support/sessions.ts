import type { Page } from '@playwright/test';

export const DEMO_OPEN_SESSION_LINK = 'sessions/d0000000-0000-4000-8000-000000000101';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressSheetButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

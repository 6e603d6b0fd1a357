import { expect, type Page } from '@playwright/test';
import type { Client } from '../../harness/client';
import { tap } from './onScreen';

export async function signInAs(page: Page, server: Client, email: string) {
  await tap(page, 'Continue with e-mail');
  await page.getByLabel('E-mail address').fill(email);
  await tap(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await server.mailbox.latestCode(email));
  await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeVisible();
}

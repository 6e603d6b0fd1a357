import { expect, type Page } from '@playwright/test';

/** The last of that name, since a sheet's buttons follow the screen's. */
export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().tap();

/** Screens under the one in front may hold the same words, hidden. */
export const seen = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

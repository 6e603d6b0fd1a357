import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Taps the buttons of exactly these names, one after another. */
export async function press(within: Page | Locator, ...names: (string | RegExp)[]) {
  for (const name of names) await button(within, name).tap();
}

/** The last of that name, since a sheet's buttons follow the screen's. */
export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().tap();

/** Screens under the one in front may hold the same words, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const seen = (page: Page, text: string | RegExp) =>
  expect(shown(page, text).first()).toBeVisible();

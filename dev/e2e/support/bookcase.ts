import { expect, type Locator, type Page } from '@playwright/test';
import { pointIn, putFinger, type Finger } from './finger';

export interface Hand extends Finger {
  /** Releases, and waits until the book has landed. */
  letGo(): Promise<void>;
}

export const shelfOn = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

export const spinesOn = (page: Page, name: string): Locator =>
  shelfOn(page, name).getByTestId(/spine$/);

export const spineOf = (page: Page, title: string): Locator =>
  page.getByTestId(/spine$/).filter({ hasText: title, visible: true });

export async function pressSpine(spine: Locator): Promise<Hand> {
  const page = spine.page();
  await spine.tap({ trial: true });
  const finger = await putFinger(page, await pointIn(spine));
  return Object.assign(finger, {
    async letGo() {
      await finger.release();
      await expect(page.getByTestId('lifted-book')).toHaveCount(0);
    },
  });
}

export async function liftSpine(spine: Locator): Promise<Hand> {
  const hand = await pressSpine(spine);
  await expect(spine.page().getByTestId('lifted-book')).toBeVisible();
  return hand;
}

export async function dragSpine(spine: Locator, target: Locator, across?: number): Promise<void> {
  const hand = await liftSpine(spine);
  await hand.moveTo(await pointIn(target, across));
  await hand.letGo();
}

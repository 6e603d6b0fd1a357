import { expect, type Locator, type Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Hand {
  at: Point;
  moveTo(point: Point): Promise<void>;
  /** Waits until the book has landed. */
  letGo(): Promise<void>;
  /** Lets go, and does not wait for the book to land. */
  release(): Promise<void>;
}

const STEPS = 6;

export const shelfOn = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

export const spinesOn = (page: Page, name: string): Locator =>
  shelfOn(page, name).getByTestId(/spine$/);

export const spineOf = (page: Page, title: string): Locator =>
  page.getByTestId(/spine$/).filter({ hasText: title, visible: true });

/** A point part of the way across something, at half its height. */
export async function pointIn(target: Locator, across = 0.5): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen.`);
  return { x: box.x + box.width * across, y: box.y + box.height / 2 };
}

/** Puts a real finger on a spine and keeps it there. */
export async function pressSpine(spine: Locator): Promise<Hand> {
  const page = spine.page();
  const session = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: Point[]
  ): Promise<unknown> => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await spine.tap({ trial: true });
  const hand: Hand = {
    at: await pointIn(spine),
    async moveTo(point) {
      const { x, y } = hand.at;
      for (let step = 1; step <= STEPS; step += 1) {
        const part = step / STEPS;
        await touch('touchMove', { x: x + (point.x - x) * part, y: y + (point.y - y) * part });
      }
      hand.at = point;
    },
    async release() {
      await touch('touchEnd');
      await session.detach();
    },
    async letGo() {
      await hand.release();
      await expect(page.getByTestId('lifted-book')).toHaveCount(0);
    },
  };
  await touch('touchStart', hand.at);
  return hand;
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

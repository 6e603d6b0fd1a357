import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export interface Finger {
  at: Point;
  moveTo(point: Point): Promise<void>;
  release(): Promise<void>;
}

const STEPS = 6;

/** A point part of the way across something, at half its height. */
export async function pointIn(target: Locator, across = 0.5): Promise<Point> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on screen.`);
  return { x: box.x + box.width * across, y: box.y + box.height / 2 };
}

/** Puts a real finger on the screen and keeps it there. */
export async function putFinger(page: Page, at: Point): Promise<Finger> {
  const session = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...touchPoints: Point[]
  ): Promise<unknown> => session.send('Input.dispatchTouchEvent', { type, touchPoints });

  const finger: Finger = {
    at,
    async moveTo(point) {
      const { x, y } = finger.at;
      for (let step = 1; step <= STEPS; step += 1) {
        const part = step / STEPS;
        await touch('touchMove', { x: x + (point.x - x) * part, y: y + (point.y - y) * part });
      }
      finger.at = point;
    },
    async release() {
      await touch('touchEnd');
      await session.detach();
    },
  };
  await touch('touchStart', at);
  return finger;
}

/** Moves two fingers from one distance apart to another, either side of a point. */
export async function pinch(page: Page, { x, y }: Point, from: number, to: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 2 * STEPS; step += 1) {
    const reach = (from + ((to - from) * step) / (2 * STEPS)) / 2;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-reach, reach].map((offset, id) => ({ id, x: x + offset, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

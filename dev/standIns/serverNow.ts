import type { Hono } from 'hono';

/** The server's time, wherever the clock's stand-in has moved it. */
export async function serverNow(controls: Hono): Promise<number> {
  const response = await controls.request('/clock');
  const { now } = (await response.json()) as { now: string };
  return Date.parse(now);
}

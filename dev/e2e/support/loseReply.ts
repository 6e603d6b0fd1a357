import type { Page } from '@playwright/test';
import type { Endpoint } from '@rafta/types';

/** The page's next request to this endpoint reaches the server, and its reply is lost. */
export async function loseNextReply(page: Page, { method, path }: Endpoint): Promise<void> {
  let isLost = false;
  await page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

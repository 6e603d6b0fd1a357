import type { Page } from '@playwright/test';

interface GraphicsLog {
  /** For each frame that drew anything: its draw calls, and its milliseconds of script. */
  frames: { calls: number; ms: number }[];
  contexts: WeakRef<WebGL2RenderingContext>[];
}

declare global {
  var graphics: GraphicsLog;
}

/** Records what the page asks of WebGL, from outside the app. */
export const watchGraphics = (page: Page): Promise<unknown> =>
  page.addInitScript(`{
    globalThis.graphics = { frames: [], contexts: [] };
    const seen = new WeakSet();
    let calls = 0;
    for (const name of ['drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced']) {
      const draw = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function (...args) {
        if (!seen.has(this)) graphics.contexts.push(new WeakRef(this));
        seen.add(this);
        calls += 1;
        return draw.apply(this, args);
      };
    }
    const request = requestAnimationFrame;
    globalThis.requestAnimationFrame = (callback) =>
      request((time) => {
        const started = performance.now();
        calls = 0;
        callback(time);
        if (calls > 0) graphics.frames.push({ calls, ms: performance.now() - started });
      });
  }`);

export const liveContexts = (page: Page): Promise<number> =>
  page.evaluate(
    () => graphics.contexts.filter((ref) => ref.deref()?.isContextLost() === false).length,
  );

/** How many of the display's next frames the 3D room draws in. */
export const framesDrawnIn = (page: Page, count: number): Promise<number> =>
  page.evaluate(async (frames) => {
    const before = graphics.frames.length;
    for (let frame = 0; frame < frames; frame += 1) await new Promise(requestAnimationFrame);
    return graphics.frames.length - before;
  }, count);

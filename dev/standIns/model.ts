import { once, EventEmitter } from 'node:events';
import { cannedReply, type ChatRequest } from './cannedReplies';
import type { StandIn } from './standIn';

/** How to answer one call, in place of the canned reply. */
interface Turn {
  content?: string | null;
  finishReason?: string | null;
  /** A whole HTTP reply of another shape. */
  raw?: { status: number; body: string };
  /** Waits for `POST /model/release`, or for the caller to give up. */
  hold?: boolean;
}

export interface ModelLog {
  calls: number;
  waiting: number;
  last?: ChatRequest;
}

const KEY = 'local-model-key';

/**
 * A chat completions server with canned replies. `GET /model` gives its count of calls and the
 * last one, and `POST /model` with a list of turns scripts the next calls.
 */
export const model: StandIn = {
  start({ controls, controlsUrl }) {
    const log: ModelLog = { calls: 0, waiting: 0 };
    const gate = new EventEmitter().setMaxListeners(0);
    let script: Turn[] = [];

    controls.get('/model', (c) => c.json(log));
    controls.post('/model', async (c) => {
      script = await c.req.json<Turn[]>();
      return c.json(log);
    });
    controls.post('/model/release', (c) => c.json(gate.emit('open')));

    controls.post('/v1/chat/completions', async (c) => {
      if (c.req.header('authorization') !== `Bearer ${KEY}`) {
        return c.json({ error: { message: 'Wrong key', type: 'authentication_error' } }, 401);
      }
      const request = await c.req.json<ChatRequest>();
      log.calls++;
      log.last = request;
      const turn = script.shift() ?? {};
      if (turn.hold) {
        log.waiting++;
        await Promise.allSettled([once(gate, 'open', { signal: c.req.raw.signal })]);
        log.waiting--;
      }
      if (turn.raw) return new Response(turn.raw.body, turn.raw);
      const { content = JSON.stringify(cannedReply(request)), finishReason = 'stop' } = turn;
      return c.json({
        object: 'chat.completion',
        choices: [
          { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } },
        ],
      });
    });

    return {
      RAFTA_MODEL_URL: `${controlsUrl}/v1`,
      RAFTA_MODEL_NAME: 'canned-replies',
      RAFTA_MODEL_KEY: KEY,
    };
  },
};

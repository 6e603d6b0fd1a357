import { json, text } from 'node:stream/consumers';
import type { LanguageModel, Prompt } from '@rafta/web/server/platform/services/index';
import * as z from 'zod';

export interface ChatServer {
  /** The address that `/chat/completions` follows. */
  url: string;
  model: string;
  key?: string;
  recipient: string;
  maxTokens: number;
  reasoningEffort?: string;
}

const MAX_REPLY_BYTES = 2 * 1024 * 1024;

/** Not as a key: an error about another field may quote the whole request. */
const NAMES_REASONING = /reasoning[_. ]effort(?!\\?['"]\s*:)/i;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** The log keeps an error's code and never its message, as a server may quote the prompt. */
const failure = (code: string, message = `The model failed: ${code}`): Error =>
  Object.assign(new Error(message), { code });

function contentOf(material: Prompt['material']): string | object[] {
  if (typeof material === 'string') return material;
  const url = `data:image/jpeg;base64,${Buffer.from(material).toString('base64')}`;
  return [{ type: 'image_url', image_url: { url } }];
}

/** Reasoning may hold spoilers. Its opening tag is missing where the server's template wrote it. */
function withoutWrapping(content: string): string {
  const reply = content.trim();
  if (reply.startsWith('{')) return reply;
  return reply
    .replace(/^[^]*?<\/think>|^<think>[^]*/, '')
    .trim()
    .replace(/^```(?:json)?([^]*)```$/, '$1');
}

async function* bounded({ body }: Response): AsyncGenerator<Uint8Array> {
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw failure('reply_too_large');
    yield chunk;
  }
}

async function refusalOf(response: Response, { reasoningEffort }: ChatServer): Promise<Error> {
  const reason = await text(bounded(response));
  if (!reasoningEffort || !NAMES_REASONING.test(reason))
    return failure(`status_${response.status}`);
  return failure(
    'reasoning_refused',
    `The server refuses reasoning_effort "${reasoningEffort}". ` +
      'Set RAFTA_MODEL_REASONING to a level that it accepts, such as "low", or to "default" to leave it out.',
  );
}

/** A model behind the chat completions protocol, as llama.cpp, Ollama and vLLM speak it. */
export const chatCompletions = (server: ChatServer): LanguageModel => ({
  recipient: server.recipient,
  async complete({ instructions, material, schema }, signal) {
    const address = new URL(server.url);
    const base = address.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1';
    address.pathname = `${base}/chat/completions`;
    const response = await fetch(address, {
      method: 'POST',
      signal,
      // The reader agreed to this recipient, and to no other.
      redirect: 'error',
      headers: {
        'content-type': 'application/json',
        ...(server.key && { authorization: `Bearer ${server.key}` }),
      },
      body: JSON.stringify({
        model: server.model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: contentOf(material) },
        ],
        response_format: { type: 'json_schema', json_schema: { name: 'reply', schema } },
        max_tokens: server.maxTokens,
        temperature: 0.3,
        reasoning_effort: server.reasoningEffort,
      }),
    });
    if (!response.ok) throw await refusalOf(response, server);

    const [{ finish_reason, message }] = completionSchema.parse(
      await json(bounded(response)),
    ).choices;
    // Ollama may give no reason. A reply that was cut off then fails as JSON.
    if ((finish_reason ?? 'stop') !== 'stop') throw failure('unfinished');
    const reply = withoutWrapping(message.content ?? '');
    if (!reply) throw failure('empty');
    return reply;
  },
});

import type { ServiceFactory } from '@rafta/web/server/platform/services/index';
import * as z from 'zod';
import { chatCompletions } from './chatCompletions';

const orUnset = <Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> =>
  z.preprocess((value) => value || undefined, schema);

const modelSettings = z.object({
  RAFTA_MODEL_URL: z.url({
    protocol: /^https?$/,
    error: 'expected an address, such as http://localhost:11434/v1',
  }),
  RAFTA_MODEL_NAME: orUnset(z.string('expected the model’s name on that server')),
  RAFTA_MODEL_KEY: orUnset(z.string().optional()),
  RAFTA_MODEL_RECIPIENT: orUnset(z.string().optional()),
  RAFTA_MODEL_MAX_TOKENS: orUnset(z.coerce.number('expected a number').int().min(1).default(4096)),
  RAFTA_MODEL_REASONING: orUnset(z.string().default('none')),
});

/** The module for `RAFTA_SERVICES`: the language model that the settings name, if they name one. */
const services: ServiceFactory = (environment) => {
  if (!environment.RAFTA_MODEL_URL) return {};
  const { data: settings, error } = modelSettings.safeParse(environment);
  if (!settings) {
    throw new Error(
      error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('; '),
    );
  }

  const { RAFTA_MODEL_URL: url, RAFTA_MODEL_NAME: model, RAFTA_MODEL_REASONING: effort } = settings;
  return {
    model: chatCompletions({
      url,
      model,
      key: settings.RAFTA_MODEL_KEY,
      recipient: settings.RAFTA_MODEL_RECIPIENT ?? `${model} (${new URL(url).hostname})`,
      maxTokens: settings.RAFTA_MODEL_MAX_TOKENS,
      reasoningEffort: effort === 'default' ? undefined : effort,
    }),
  };
};

export default services;

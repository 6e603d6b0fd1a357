// What the phone has and this older, bare Hermes lacks. Add nothing that the phone lacks too.
import 'core-js/modules/es.array.at';
import 'core-js/modules/es.promise.all-settled';
import 'core-js/modules/es.string.at-alternative';
import 'core-js/modules/es.symbol.async-iterator';
import 'core-js/stable/atob';
import 'core-js/stable/structured-clone';
import 'web-streams-polyfill/polyfill';
import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

const { print } = globalThis;
const HOURS_EAST = { UTC: 0, 'Europe/Istanbul': 3 };

/** Stands in for the one format that `dates/zone.ts` asks for, in zones with a fixed offset. */
function DateTimeFormat(_locale, { timeZone = 'UTC' } = {}) {
  if (!(timeZone in HOURS_EAST)) throw new RangeError(`This Hermes does not know ${timeZone}.`);
  return {
    resolvedOptions: () => ({ timeZone }),
    format: (instant) =>
      new Date(instant + HOURS_EAST[timeZone] * 3_600_000)
        .toISOString()
        .replace(/^(\d+)-(\d+)-(\d+)T(\d+:\d+).*/, '$2/$3/$1, $4'),
  };
}

function NumberFormat() {
  return { format: String };
}

function getRandomValues(array) {
  for (let index = 0; index < array.length; index++) array[index] = Math.random() * 2 ** 32;
  return array;
}

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  console: { log: print, warn: print, error: print },
  crypto: { getRandomValues },
  Intl: { DateTimeFormat, NumberFormat },
  performance: { now: Date.now },
  queueMicrotask: (task) => void Promise.resolve().then(task),
  TextDecoder,
  TextEncoder,
});

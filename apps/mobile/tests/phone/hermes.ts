// Jest runs on Node, which has much that Hermes lacks. Import this before the app.

const LACKING = new Map([
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [process, 'emitWarning'],
  [
    globalThis,
    `Atomics BroadcastChannel Buffer CompressionStream crypto DecompressionStream
     FinalizationRegistry MessageChannel ReadableStream SharedArrayBuffer structuredClone
     TextDecoder TransformStream URL URLSearchParams WebAssembly WritableStream`,
  ],
]);

for (const [owner, names] of LACKING) {
  for (const name of names.split(/\s+/)) delete owner[name];
}

// Jest runs on Node, which has much that Hermes lacks. Import this before the app.
// The language's built-ins are listed from the source of Hermes 250829098.0.17.

const LACKING = new Map([
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object.getPrototypeOf(Uint8Array.prototype), 'toReversed toSorted with'],
  [Uint8Array, 'fromBase64 fromHex'],
  [Uint8Array.prototype, 'toBase64 toHex'],
  [ArrayBuffer.prototype, 'detached resize transfer transferToFixedLength'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    'drop every filter find flatMap forEach map reduce some take toArray',
  ],
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [process, 'emitWarning'],
  [
    globalThis,
    `Atomics BroadcastChannel Buffer CompressionStream crypto DecompressionStream
     FinalizationRegistry Float16Array Iterator MessageChannel ReadableStream SharedArrayBuffer
     structuredClone TextDecoder TransformStream URL URLSearchParams WebAssembly WritableStream`,
  ],
]);

for (const [owner, names] of LACKING) {
  for (const name of names.split(/\s+/)) delete owner[name];
}

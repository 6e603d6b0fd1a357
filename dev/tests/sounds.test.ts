import { readFileSync } from 'node:fs';
import { MPEGDecoder } from 'mpg123-decoder';
import { expect, test } from 'vitest';
import { fileOf, MIXES } from '../sounds/mixes';
import { levelOf } from '../sounds/signal';

const peakOf = (samples: Float32Array) =>
  20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));

test.each(MIXES.map((mix) => [mix]))('%j is soft, and loops without a click', async (mix) => {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(readFileSync(fileOf(mix)));
  decoder.free();
  const samples = channelData[0]!;
  const edge = sampleRate / 100;

  expect(errors).toEqual([]);
  expect(samples.length / sampleRate).toBeGreaterThan(30);
  expect(levelOf(samples)).toBeGreaterThan(-42);
  expect(levelOf(samples)).toBeLessThan(-22);
  expect(peakOf(samples)).toBeLessThan(-3);
  expect(peakOf(samples.subarray(0, edge))).toBeLessThan(-60);
  expect(peakOf(samples.subarray(-edge))).toBeLessThan(-60);
});

import { expect, test } from 'vitest';
import { accentTone, cssVariables, schemes, sizeClassOf, typeScale } from '../src';

test('no text is smaller than 11', () => {
  expect(Math.min(...Object.values(typeScale).map((style) => style.fontSize))).toBe(11);
});

test('the rail starts at 600 and the sidebar at 900', () => {
  expect([599, 600, 899, 900].map(sizeClassOf)).toEqual(['compact', 'medium', 'medium', 'wide']);
});

test('CSS variables follow the chosen scheme and accent', () => {
  expect(cssVariables('light', 'teal')).toMatchObject({
    '--rafta-color-text-muted': schemes.light.textMuted,
    '--rafta-accent-on-solid': accentTone('teal', 'light').onSolid,
    '--rafta-radius-lg': '16px',
    '--rafta-font-mono': 'GeistMono-Medium',
  });
});

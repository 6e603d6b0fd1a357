// These read the installed libraries, so they fail if an upgrade loses what a patch mends.
import { expect, test } from 'vitest';
import { found, readInPackage, syntaxOf } from './sources';

test('a new layout of a PDF on iOS replays no prop that turns to the first page', () => {
  const code = readInPackage('react-native-pdf', 'ios/RNPDFPdf/RNPDFPdfView.mm');
  const propsIn = (pattern) => found(code.match(pattern)[0], /@"(\w+)"/g).sort();
  const turning = propsIn(/if .*\s+PDFPage \*pdfPage = \[_pdfDocument pageAtIndex:_page-1\]/);
  expect(turning).toContain('page');
  expect(propsIn(/\(void\)updateLayoutMetrics[^]*?didSetProps/)).toEqual(turning);
});

test('the player on iOS sets its category at set-up, before anything can start the session', () => {
  const path = 'ios/RNTrackPlayer/RNTrackPlayer.swift';
  const player = syntaxOf(path, readInPackage('react-native-track-player', path));
  const method = (name) =>
    player.find({ rule: { kind: 'function_declaration', regex: `func ${name}\\(` } }).text();
  expect(method('setupPlayer')).toContain('configureAudioSession()');
  const steps = found(method('configureAudioSession'), /\b(setCategory|return|activateSession)\b/g);
  expect(steps).toEqual(['setCategory', 'return', 'activateSession']);
});

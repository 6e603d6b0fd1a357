import { activityState, SNAPSHOT_VERSION, timerPress, widgetSnapshot } from '@rafta/logic/reading';
import { mapValues, omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { filesOf, found, KOTLIN, leadsToScreen, read, syntaxOf } from './sources';

const SOURCES = [...filesOf('ios/**/*.swift'), ...filesOf(`${KOTLIN}/**/*.kt`)];

describe('syntax', () => {
  // The parser recovers from a fault with an error node, or with a token that has no text.
  const faultsIn = (node) =>
    node.kind() === 'ERROR' || node.text() === ''
      ? [`line ${node.range().start.line + 1}: ${node.text()}`]
      : node.children().flatMap(faultsIn);

  test.each(SOURCES)('%s parses, and would not without its last brace', (path) => {
    expect(faultsIn(syntaxOf(path))).toEqual([]);
    expect(faultsIn(syntaxOf(path, read(path).trim().slice(0, -1)))).not.toEqual([]);
  });
});

/** A schema as nested keys and plain type names. What may be null is wrapped in `optional`. */
function shapeOf(json) {
  if (json.anyOf) return { optional: shapeOf(json.anyOf[0]) };
  if (Array.isArray(json.type)) return { optional: shapeOf({ ...json, type: json.type[0] }) };
  if (json.type === 'array') return [shapeOf(json.items)];
  if (json.type === 'object') return mapValues(json.properties, shapeOf);
  return Number.isInteger(json.const) ? 'integer' : json.type;
}

const PLAIN = {
  String: 'string',
  URL: 'string',
  Int: 'integer',
  Double: 'number',
  Boolean: 'boolean',
};

function declarationOf(path, type) {
  const rule = { kind: 'class_declaration', has: { kind: 'type_identifier', regex: `^${type}$` } };
  return syntaxOf(path).find({ rule }).text();
}

function decodedBySwift(path, type) {
  if (type.endsWith('?')) return { optional: decodedBySwift(path, type.slice(0, -1)) };
  if (type.startsWith('[')) return [decodedBySwift(path, type.slice(1, -1))];
  if (PLAIN[type]) return PLAIN[type];
  const stored = declarationOf(path, type).matchAll(/^ {2}(?:let|var) (\w+): (\S+)$/gm);
  return Object.fromEntries([...stored].map(([, key, kind]) => [key, decodedBySwift(path, kind)]));
}

function readByKotlin(path, type) {
  const declaration = declarationOf(path, type);
  const reads = declaration.matchAll(
    /^ {2}(?:private )?val \w+(?:: (\w+)(\?)?)? = .*json\.(?:get|opt)(\w+)\("(\w+)"\)/gm,
  );
  const entries = [...reads].map(([, declared, optional, getter, key]) => {
    if (getter === 'JSONArray') {
      const [item] = found(declaration, new RegExp(`(\\w+)\\(${key}\\.getJSONObject`, 'g'));
      return [key, [readByKotlin(path, item)]];
    }
    const shape = PLAIN[getter] ?? readByKotlin(path, declared);
    return [key, optional ? { optional: shape } : shape];
  });
  return Object.fromEntries(entries);
}

describe('keys and types', () => {
  const snapshot = shapeOf(z.toJSONSchema(widgetSnapshot));

  test('Swift decodes the snapshot', () => {
    const path = 'ios/RaftaWidgets/Snapshot.swift';
    expect(decodedBySwift(path, 'Snapshot')).toEqual(omit(snapshot, ['goalOnLockScreen']));
    expect(read(path)).toContain(`knownVersion = ${SNAPSHOT_VERSION}\n`);
  });

  test('Kotlin reads the snapshot', () => {
    const path = `${KOTLIN}/widgets/Snapshot.kt`;
    const flatCover = { optional: omit(snapshot.cover.optional, ['bottom']) };
    expect(readByKotlin(path, 'Snapshot')).toEqual({
      ...omit(snapshot, ['version']),
      cover: flatCover,
    });
    expect(read(path)).toContain('getInt("version") == KNOWN_VERSION');
    expect(read(path)).toContain(`KNOWN_VERSION = ${SNAPSHOT_VERSION}\n`);
  });

  test('Swift decodes the Live Activity', () => {
    expect(decodedBySwift('ios/Shared/TimerAttributes.swift', 'TimerState')).toEqual(
      shapeOf(z.toJSONSchema(activityState)),
    );
  });

  const stamped = found(read('ios/Shared/Inbox.swift'), /entry\["(\w+)"\] =/g);

  test('a press is written as the app reads it', () => {
    const [press] = found(read('ios/Shared/PauseTimerIntent.swift'), /timerPresses\.add\((.*)\)/g);
    const [key, ...actions] = found(press, /"(\w+)"/g);
    expect([...stamped, key].sort()).toEqual(Object.keys(timerPress.shape).sort());
    expect(actions).toEqual(timerPress.shape.action.options);
  });

  test.each([
    ['iOS', [...stamped, ...found(read('ios/RaftaShare/SharedItems.swift'), /entry\["(\w+)"\]/g)]],
    ['Android', found(read(`${KOTLIN}/share/ShareInbox.kt`), /entry\.put\("(\w+)"/g)],
  ])('a share on %s is written as the app reads it', (_, written) => {
    const [share] = found(read('src/device/shareInbox.ts'), /interface Share \{(.*?)\n\}/gs);
    expect(written).toEqual(expect.arrayContaining(found(share, /^ {2}(\w+):/gm)));
    expect(found(share, /^ {2}(\w+)\??:/gm)).toEqual(expect.arrayContaining(written));
  });

  test('Settings asks about the channel that the goal is posted to', () => {
    expect(found(read(`${KOTLIN}/widgets/GoalNotification.kt`), /CHANNEL = "(.*)"/g)).toEqual(
      found(read('src/features/reading/widgets/lockScreenGoal.ts'), /CHANNEL = '(.*)'/g),
    );
  });
});

test('every link from outside the app leads to a screen', () => {
  const links = [...SOURCES, ...filesOf('src/features/reading/widgets/*')].flatMap((file) =>
    found(read(file), /["'`](rafta:\/\/[^"'`]+)/g),
  );
  expect(links).toContain('rafta://timer');
  expect(links.filter((link) => !leadsToScreen(link))).toEqual([]);
});

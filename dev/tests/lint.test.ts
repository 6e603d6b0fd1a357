import { ESLint } from 'eslint';
import { describe, expect, test } from 'vitest';
import { ROOT } from '../paths';

const eslint = new ESLint({ cwd: ROOT });

async function brokenRules(filePath: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath });
  expect(result.fatalErrorCount).toBe(0);
  return result.messages.map(({ ruleId }) => ruleId);
}

const FEATURE = 'apps/mobile/src/features/shelf/Part.tsx';
const DEVICE = 'apps/mobile/src/device/part.ts';
const SERVER = 'apps/web/src/server/shelf/part.ts';
const TABLE = 'apps/web/src/server/platform/db/tables/part.ts';
const LOGIC = 'packages/logic/src/shelf/part.ts';

type Sample = [file: string, code: string];

const RULES: Record<string, { refuses: Sample[]; allows: Sample[] }> = {
  '@typescript-eslint/no-explicit-any': {
    refuses: [[LOGIC, 'let a: any;']],
    allows: [[LOGIC, 'let a: unknown;']],
  },
  '@typescript-eslint/explicit-function-return-type': {
    refuses: [[LOGIC, 'export const a = () => 1;']],
    allows: [['packages/logic/tests/a.test.ts', 'export const a = () => 1;']],
  },
  'react-hooks/rules-of-hooks': {
    refuses: [[FEATURE, 'function A({ b }) { if (b) useState(); }']],
    allows: [[FEATURE, 'function A() { useState(); }']],
  },
  'react-hooks/exhaustive-deps': {
    refuses: [[FEATURE, 'function A({ b }) { useEffect(() => b(), []); }']],
    allows: [[FEATURE, 'function A({ b }) { useEffect(() => b(), [b]); }']],
  },
  'rafta/import-direction': {
    refuses: [
      [FEATURE, "import '../../screens/MeScreen';"],
      [FEATURE, "import '../../App';"],
      [DEVICE, "export * from '../state/session';"],
      [SERVER, "await import('../../app/layout');"],
      [LOGIC, "import '@rafta/web/server/platform/log';"],
    ],
    allows: [[FEATURE, "import '../../state/session'; import '../books/BookRow'; import 'apps';"]],
  },
  'rafta/no-dev-imports': {
    refuses: [
      [LOGIC, "import '../../../../dev/paths';"],
      [SERVER, "require('@rafta/adapters/chat');"],
    ],
    allows: [[SERVER, "import 'devalue';"]],
  },
  'rafta/device-libraries': {
    refuses: [[FEATURE, "import 'react-native-keychain';"]],
    allows: [[DEVICE, "import 'react-native-keychain';"]],
  },
  'rafta/no-color-literals': {
    refuses: [
      [FEATURE, "a = '#fff';"],
      [FEATURE, 'a = `rgba(0, 0, 0, ${b})`;'],
      [FEATURE, "a = { borderColor: 'red' };"],
      [FEATURE, '<Rect fill="black" />;'],
    ],
    allows: [
      ['packages/tokens/src/a.ts', "a = '#fff';"],
      [FEATURE, '<Rect fill="url(#fade)" stroke="none" />;'],
    ],
  },
  'rafta/no-untranslated-text': {
    refuses: [
      [FEATURE, '<Text>Şu an</Text>;'],
      [FEATURE, '<Text>{`${count} books`}</Text>;'],
      [FEATURE, '<Button aria-label="Save" />;'],
      [FEATURE, "<Sheet confirmLabel={a ? 'Save' : b} />;"],
      [FEATURE, "<Notice action={{ label: 'Undo' }} />;"],
      [FEATURE, "showToast('Saved');"],
    ],
    allows: [
      [FEATURE, `<Text tone="muted" label={t('save')}>{a === 'b' ? '—' : null} · 3</Text>;`],
    ],
  },
  'rafta/portable-columns': {
    refuses: [[TABLE, "text('a').default('');"]],
    allows: [[SERVER, "z.string().default('');"]],
  },
  'rafta/portable-queries': {
    refuses: [
      [TABLE, "import { boolean } from 'drizzle-orm/pg-core';"],
      [SERVER, "import { ilike } from 'drizzle-orm';"],
      [SERVER, 'sql`${a} like ${b}`;'],
      [SERVER, 'sql<number>`count(*)`;'],
      [SERVER, 'sql`${a} / ${b}`;'],
      [SERVER, "query.for('update');"],
      [SERVER, 'query.union(other);'],
      [SERVER, 'query.offset(5);'],
    ],
    allows: [[SERVER, "query.limit(1).offset(5); z.union([]); Symbol.for('a');"]],
  },
};

describe.each(Object.entries(RULES))('%s', (rule, { refuses, allows }) => {
  test.each(refuses)('refuses in %s: %s', async (file, code) => {
    expect(await brokenRules(file, code)).toContain(rule);
  });
  test.each(allows)('allows in %s: %s', async (file, code) => {
    expect(await brokenRules(file, code)).not.toContain(rule);
  });
});

import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ESLint } from 'eslint';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../paths';

const eslint = new ESLint({ cwd: ROOT });

async function brokenRules(filePath: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath });
  expect(result.fatalErrorCount).toBe(0);
  return result.messages.map(({ ruleId }) => ruleId);
}

const FEATURE = 'apps/mobile/src/features/library/Part.tsx';
const SCREEN = 'apps/mobile/src/screens/library/PartScreen.tsx';
const ENTITY = 'apps/mobile/src/entities/book/Part.tsx';
const COMPONENT = 'apps/mobile/src/components/lists/Part.tsx';
const DEVICE = 'apps/mobile/src/device/part.ts';
const SERVER = 'apps/web/src/server/modules/shelf/part.ts';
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
  'react-hooks/todo': {
    refuses: [
      [FEATURE, 'function useA(b) { useEffect(() => { try { b(); } finally { b(); } }); }'],
    ],
    allows: [[FEATURE, 'function useA(b) { useEffect(() => { b().finally(b); }); }']],
  },
  'rafta/no-outside-reads': {
    refuses: [
      [FEATURE, "function useA() { return currentLibrary().count('book'); }"],
      [FEATURE, 'function useA(form) { return form.formState.isDirty; }'],
      [FEATURE, 'function useA() { return dayjs().year(); }'],
      [
        FEATURE,
        "import { formatDate } from '@/i18n/format'; const useA = (b) => b.map((c) => formatDate(c));",
      ],
      [FEATURE, 'function useA(b) { return useTask(() => sort(b)).value ?? null; }'],
      [FEATURE, "function A() { 'use no memo'; }"],
    ],
    allows: [
      [FEATURE, "function useA() { return () => currentLibrary().count('book'); }"],
      [FEATURE, 'function useA(b) { return useFormat().formatDate(dayjs(b)); }'],
    ],
  },
  'rafta/import-direction': {
    refuses: [
      [FEATURE, "import '../../screens/MeScreen';"],
      [FEATURE, "import '../../App';"],
      [DEVICE, "export * from '../state/session';"],
      [SERVER, "await import('../../../app/layout');"],
      [FEATURE, "import '@/screens/account/MeScreen';"],
      [FEATURE, "import '@/features/reading/ReadingWork';"],
      [FEATURE, "import type { A } from '../reading/ReadingWork';"],
      [FEATURE, "type A = import('@/features/reading/ReadingWork').A;"],
      [ENTITY, "import '@/features/library/Part';"],
      [COMPONENT, "import '@/entities/book/BookRow';"],
      [COMPONENT, "import type { Book } from '@rafta/types';"],
      [COMPONENT, "import '@/state/records';"],
      [COMPONENT, "import '@/lib/navigation';"],
      ['apps/mobile/src/i18n/part.ts', "export * from '@/features/pdf/strings/pdf';"],
      ['apps/mobile/src/lib/part.ts', "import '@/device/network';"],
      [SERVER, "import '../../host/modules';"],
      [TABLE, "import '../../../modules/sync/push';"],
      [LOGIC, "import '@rafta/formats/importing';"],
      ['packages/sync/src/part.ts', "import '@rafta/logic/books';"],
      ['packages/types/src/part.ts', "import '../../logic/src/books';"],
      [LOGIC, "import '@rafta/web/server/platform/log';"],
    ],
    allows: [
      [FEATURE, "import '../../state/session'; import '@/entities/book/BookRow'; import 'apps';"],
      [FEATURE, "import './rooms/RoomList'; import '@/features/library/rooms/RoomList';"],
      [SCREEN, "import '@/features/library/Part'; import '@/features/reading/Part';"],
      [COMPONENT, "import '@rafta/tokens'; import '@/state/toasts';"],
      [SERVER, "import '../sync/push'; import '../../platform/log';"],
      ['packages/formats/src/part.ts', "import '@rafta/logic/books';"],
      [LOGIC, "import '@rafta/sync'; import '@rafta/types';"],
    ],
  },
  'rafta/own-strings': {
    refuses: [
      [FEATURE, "useTranslation('timer');"],
      [FEATURE, "useTranslation(['library', 'loans']);"],
      [FEATURE, "i18n.t(a ? 'library:title' : 'timer:start');"],
      [FEATURE, 'i18n.t(`pdf:${a}`);'],
      [FEATURE, "t('start', { ns: 'timer' });"],
      [FEATURE, "i18n.getFixedT(null, 'timer');"],
      [ENTITY, "useTranslation('library');"],
      [COMPONENT, "useTranslation('book');"],
    ],
    allows: [
      [FEATURE, "useTranslation(['library', 'book', 'common'], { keyPrefix: 'timer' });"],
      [SCREEN, "useTranslation(['library', 'timer']);"],
    ],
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

describe('circular imports', () => {
  /** Runs the check on a repository of these files, each with one import. */
  function check(imports: Record<string, string>) {
    const cwd = mkdtempSync(join(tmpdir(), 'rafta-cycles-'));
    onTestFinished(() => rmSync(cwd, { recursive: true }));
    for (const [file, source] of Object.entries(imports)) {
      mkdirSync(dirname(join(cwd, file)), { recursive: true });
      writeFileSync(join(cwd, file), `import type { A } from '${source}';`);
    }
    return spawnSync(process.execPath, [join(ROOT, 'dev/lint/cycles.js')], {
      cwd,
      encoding: 'utf8',
    });
  }
  const APP = 'apps/mobile/src';

  test.each([
    [
      `${APP}/a, ${APP}/b, ${APP}/c`,
      { [`${APP}/a.ts`]: './b', [`${APP}/b.tsx`]: '@/c', [`${APP}/c.web.ts`]: './a' },
    ],
    [
      `${APP}/a/, ${APP}/b/`,
      {
        [`${APP}/a/one.ts`]: '../b',
        [`${APP}/b/index.ts`]: '@/a/deep/two',
        [`${APP}/a/deep/two.ts`]: 'react',
      },
    ],
    [
      'packages/sync/, packages/types/',
      {
        'packages/sync/src/index.ts': '@rafta/types',
        'packages/types/src/index.ts': '@rafta/sync',
      },
    ],
  ])('fail among %s', (members, imports) => {
    const { status, stderr } = check(imports);
    expect(stderr).toContain(`Circular imports among ${members}\n`);
    expect(status).toBe(1);
  });

  test('are not found where two folders share a third, or a browser twin takes its types', () => {
    const imports = {
      [`${APP}/a/one.ts`]: '@/c/three',
      [`${APP}/b/two.ts`]: '@/c/three',
      [`${APP}/c/three.ts`]: 'react',
      [`${APP}/c/three.web.ts`]: './three',
    };
    expect(check(imports)).toMatchObject({ status: 0, stderr: '' });
  });
});

import type { ErrorCode, RefusalCode } from '@rafta/types';
import { currentLanguage } from '..';
import * as areas from './areas';

type Areas = typeof areas;
type KnownCode = { [Area in keyof Areas]: keyof Areas[Area]['en'] }[keyof Areas];

/** Stops compiling when the contract gains a code that has no text. */
type Translated<Code extends KnownCode> = Code;
const FALLBACK_CODE: Translated<ErrorCode | RefusalCode> = 'internal';

function textOf(code: string): string | undefined {
  const language = currentLanguage();
  const tables: Record<string, string>[] = Object.values(areas).map((area) => area[language]);
  return tables.find((texts) => Object.hasOwn(texts, code))?.[code];
}

/** The `code` of anything thrown or refused. */
export function errorCode(error: unknown): KnownCode {
  const code = typeof error === 'object' && error && 'code' in error ? String(error.code) : '';
  return textOf(code) ? (code as KnownCode) : FALLBACK_CODE;
}

/** What to tell the reader about anything thrown or refused, in the app's language. */
export function errorMessage(error: unknown): string {
  const isUnconfirmed = error instanceof Error && 'isUnconfirmed' in error && error.isUnconfirmed;
  return textOf(isUnconfirmed ? 'no_reply' : errorCode(error)) ?? '';
}

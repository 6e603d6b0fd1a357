import { RECORD_KINDS } from '@rafta/types';
import type { TFunction } from 'i18next';

const NAME = RECORD_KINDS.room.schema.shape.name;

/** What is wrong with a name for a room, bookcase or shelf, in the reader's words. */
export function nameProblem(t: TFunction<'shelf'>, name: string): string | undefined {
  const issue = NAME.safeParse(name).error?.issues[0];
  if (!issue) return undefined;
  if (issue.code === 'too_big') return t('name.tooLong', { max: Number(issue.maximum) });
  return t(issue.code === 'too_small' ? 'name.missing' : 'name.unreadable');
}

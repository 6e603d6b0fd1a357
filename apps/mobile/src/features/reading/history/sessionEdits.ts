import { saveSession, type EnteredSession } from '@rafta/logic/reading';
import type { EditPlan } from '@/state/save';
import { currentToday } from '@/state/today';

export const sessionEdits =
  (session: EnteredSession, pageCount: number | null): EditPlan =>
  (library) =>
    saveSession(library, session, pageCount, { now: Date.now(), zone: currentToday().zone });

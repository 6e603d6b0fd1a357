import type { BookStatus } from '@rafta/types';
import { readCount } from './numbers';
import { vocabulary } from './text';

/** An abandoned book is stored as paused, but its last date is no finish. */
export type StatedStatus = BookStatus | 'abandoned';

export const statusNamed = vocabulary<StatedStatus>({
  want: 'to read, to be read, want, want to read, unread, not read, not begun, not started, planned, plan to read, TBR, okunacak, okunacaklar, okunmadı, okumadım, okuyacağım, okunmamış, başlanmadı, sırada',
  reading:
    'reading, currently reading, rereading, in progress, started, okunuyor, okunmakta, okuyorum, şu an okuyorum, başladım, başlandı, devam ediyor',
  finished:
    'read, finished, complete, completed, done, read but unowned, okundu, okudum, okunmuş, okunan, bitti, bitirdim, bitirildi, tamamlandı',
  paused: 'paused, on hold, ara verildi, ara verdim, duraklatıldı, beklemede',
  abandoned:
    'abandoned, did not finish, DNF, dropped, stopped, stopped reading, unfinished, gave up, yarım, yarım kaldı, yarıda kaldı, yarım bıraktım, yarıda bıraktım, yarım bırakıldı, bıraktım, bırakıldı',
});

const answerNamed = vocabulary({
  yes: 'yes, y, true, x, evet, e, var, doğru',
  no: 'no, n, false, hayır, h, yanlış',
});

/** A word, a tick or a count as a yes or a no. */
export function readAnswer(text: string): boolean | undefined {
  if (!text) return undefined;
  const count = readCount(text);
  if (count >= 0) return count > 0;
  if (/^[✓✔✅☑+]/.test(text)) return true;
  if (/^[✗✘❌☐]/.test(text)) return false;
  const answer = answerNamed(text);
  return answer && answer === 'yes';
}

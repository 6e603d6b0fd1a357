import { isMine } from '@rafta/logic/plans';
import { fold } from '@rafta/logic/text';
import type { Fields, SyncedRecord } from '@rafta/types';
import { eq } from 'drizzle-orm';
import { memoize, once } from 'es-toolkit';
import type { RecordWrite } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { circleMembers, circles } from '../../../platform/db/tables/circles';
import { findRecords } from '../../sync/storedRecords';
import { lockCircles } from '../circleAccess';
import { isSuspended } from '../visibility';
import { circleForLoan, fellowsOf, type Fellow } from './fellows';

export type LoanFields = Fields<'loan'>;

export const UNLINKED = { circleId: null, borrowerUserId: null, acceptedAt: null };

export const loanIn = (record: SyncedRecord | undefined): LoanFields | undefined =>
  record?.entity === 'loan' && !record.deleted ? (record.fields as LoanFields) : undefined;

interface LoanWrite {
  tx: Queries;
  write: RecordWrite;
  sent: LoanFields;
  before: LoanFields | undefined;
  fellows: () => Promise<Fellow[]>;
  /** Those who are in a circle, none of whom can leave until the write is over. */
  lockMembers: (circleId: string) => Promise<string[]>;
}

const isRenamed = ({ sent, before }: LoanWrite): boolean =>
  before !== undefined && fold(before.borrowerName) !== fold(sent.borrowerName);

/** A new name means a new borrower, also where the former one's id was left beside it. */
const sentId = (loan: LoanWrite): string | null =>
  isRenamed(loan) && loan.sent.borrowerUserId === loan.before?.borrowerUserId
    ? null
    : loan.sent.borrowerUserId;

/** A name counts only as it is typed, or whoever later took that nickname would get the loan. */
async function namedFellow(loan: LoanWrite): Promise<Fellow | undefined> {
  const { sent, before, fellows } = loan;
  if (sentId(loan)) return (await fellows()).find(({ id }) => id === sent.borrowerUserId);
  const isTyped = before ? isRenamed(loan) || before.borrowerUserId : !sent.linkEnded;
  if (!isTyped || sent.state !== 'out') return undefined;
  return (await fellows()).find(({ nickname }) => fold(nickname) === fold(sent.borrowerName));
}

/** Two copies that were merged, or whose merge is being undone, count as one book. */
async function isSameBook({ tx, write, sent, before }: LoanWrite): Promise<boolean> {
  if (!before || before.bookId === sent.bookId) return before !== undefined;
  const pair = [before.bookId, sent.bookId];
  return [...write.records, ...(await findRecords(tx, write.readerId, 'book', pair))].some(
    ({ id, fields }) => pair.includes(id) && pair.includes(String(fields.mergedInto)),
  );
}

async function linkOf(loan: LoanWrite): Promise<Partial<LoanFields> | undefined> {
  const { tx, write, sent, before } = loan;
  const fellow = await namedFellow(loan);
  if (!fellow) return undefined;

  const continues = before?.borrowerUserId === fellow.id && (await isSameBook(loan));
  // A suspension ends no loan, but none begins during one, and a suspended lender reopens none.
  const reopens = before?.state === 'returned' && sent.state === 'out';
  if ((!continues || reopens) && (await isSuspended(tx, write.readerId))) return undefined;
  if (!continues && (await isSuspended(tx, fellow.id))) return undefined;

  const circleId = await circleForLoan(tx, write.readerId, sent, fellow.circleIds);
  const members = circleId ? await loan.lockMembers(circleId) : [];
  if (!members.includes(write.readerId) || !members.includes(fellow.id)) return undefined;
  return {
    borrowerUserId: fellow.id,
    // Housemates have the name as one of them typed it.
    borrowerName: write.mirrored ? sent.borrowerName : fellow.nickname,
    circleId,
    acceptedAt: continues ? before.acceptedAt : null,
  };
}

/** The book's owner is the lender. One who hands over a lent book stays so until it is back. */
async function isLender(loan: LoanWrite): Promise<boolean> {
  const { tx, write, sent, before } = loan;
  if (write.householdId === null || (before?.borrowerUserId && !isRenamed(loan))) return true;
  const stored = await findRecords(tx, write.readerId, 'book', [sent.bookId]);
  const book = [...write.records, ...stored].find(
    ({ entity, id }) => entity === 'book' && id === sent.bookId,
  );
  return isMine(book?.fields ?? {});
}

async function corrected(loan: LoanWrite): Promise<LoanFields> {
  const { sent } = loan;
  if (!(await isLender(loan))) return { ...sent, ...UNLINKED };
  const link = await linkOf(loan);
  if (!link && sentId(loan)) return { ...sent, ...UNLINKED, linkEnded: 'parted' };
  const fields = { ...sent, ...(link ?? UNLINKED) };
  return sent.linkEnded && (link || isRenamed(loan)) ? { ...fields, linkEnded: null } : fields;
}

/**
 * A lender's loans as they may be stored. Only the borrower accepts, and only a fellow member can
 * be named, by id or by nickname. A link that no longer holds is dropped rather than refused, so
 * that a loan made offline to someone who has since left stays on record under their name.
 */
export async function sanitizeLoans(tx: Queries, write: RecordWrite): Promise<SyncedRecord[]> {
  if (write.byServer) return [];
  const fellows = once(() => fellowsOf(tx, write.readerId));
  const lockMembers = memoize(async (circleId: string) => {
    await lockCircles(tx, eq(circles.id, circleId));
    const members = await tx
      .select()
      .from(circleMembers)
      .where(eq(circleMembers.circleId, circleId));
    return members.map(({ readerId }) => readerId);
  });

  const vetted: SyncedRecord[] = [];
  for (const record of write.records) {
    const sent = loanIn(record);
    if (!sent) continue;
    const before = loanIn(write.previous(record));
    vetted.push({
      ...record,
      fields: await corrected({ tx, write, sent, before, fellows, lockMembers }),
    });
  }
  return vetted;
}

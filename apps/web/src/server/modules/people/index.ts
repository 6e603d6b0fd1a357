import { fold } from '@rafta/logic/text';
import { eq, inArray } from 'drizzle-orm';
import type { ServerModule, TransactionContext } from '../../platform/context';
import type { Queries } from '../../platform/db/database';
import { deleteBatchBy } from '../../platform/db/deleteBatch';
import { circles, sharedBooks } from '../../platform/db/tables/circles';
import { countedRecords } from '../../platform/db/tables/figures';
import { auditEntries } from '../../platform/db/tables/moderation';
import { circleIdsOf, lockCircles } from './circleAccess';
import { dropMember } from './circles/membership';
import { refreshSharedBooks, updateSharedBooks } from './circles/sharedBookIndex';
import { countFigures } from './figures/countJob';
import { readingToRecount } from './figures/recordCounts';
import { lockFigures, setCounted, uncountBatch } from './figures/storedFigures';
import { renameBorrower } from './loans/amendLoans';
import { updateLoanLinks } from './loans/loanLinks';
import { sanitizeLoans } from './loans/sanitizeLoans';
import { mailNewReports } from './moderation/mails';
import { rekeyNames } from './moderation/rekeyNames';
import { checkNickname, indexNickname } from './names';
import { deleteOldNotices } from './notices/notify';
import { pushNotices, pushSoon } from './notices/pushNotices';
import { restorePeople } from './restore';
import { signalAcquaintances, signalWrite } from './signals';
import { isSuspended } from './visibility';

/** Takes a reader out of what others keep: figures, circles, loans and the audit trail. */
async function releaseReader(
  tx: Queries,
  readerId: string,
  context: TransactionContext,
): Promise<void> {
  await lockFigures(tx);
  await signalAcquaintances(tx, readerId);
  if (!(await isSuspended(tx, readerId))) await setCounted(tx, readerId, false);
  for (const circle of await lockCircles(tx, inArray(circles.id, circleIdsOf(readerId)))) {
    await dropMember(tx, circle, readerId, context);
  }
  await tx
    .update(auditEntries)
    .set({ name: null, note: null })
    .where(eq(auditEntries.targetId, readerId));
}

export const peopleModule: ServerModule = {
  onStart: rekeyNames,
  jobs: [pushNotices, deleteOldNotices, mailNewReports, countFigures, refreshSharedBooks],

  beforeWrite: async (tx, write) => [
    ...(await sanitizeLoans(tx, write)),
    ...(await readingToRecount(tx, write)),
  ],
  async afterWrite(tx, write) {
    await signalWrite(tx, write);
    await updateSharedBooks(tx, write);
    await updateLoanLinks(tx, write);
  },
  afterPush(context, changes) {
    if (changes.some(({ entity }) => entity === 'loan')) pushSoon(context);
  },

  async onNicknameChange(tx, readerId, nickname, context) {
    await checkNickname(tx, nickname);
    await indexNickname(tx, readerId, fold(nickname));
    await renameBorrower(tx, { id: readerId, nickname }, context);
    await signalAcquaintances(tx, readerId);
  },
  bulkRows: [
    deleteBatchBy(countedRecords.readerId),
    uncountBatch,
    deleteBatchBy(sharedBooks.ownerId),
  ],
  beforeAccountDelete: releaseReader,

  carriedTables: {
    push_devices: { references: { session_id: 'sessions' } },
    follow_requests: {
      references: { from_id: 'readers', to_id: 'readers' },
      ownerColumn: 'from_id',
    },
    blocks: {
      references: { blocker_id: 'readers', blocked_id: 'readers' },
      ownerColumn: 'blocker_id',
    },
    circles: {
      references: { owner_id: 'readers' },
      overwrites: ['name', 'owner_id', 'invite_code'],
    },
    circle_members: { references: { circle_id: 'circles', reader_id: 'readers' } },
    shares: { references: { circle_id: 'circles', owner_id: 'readers' }, ownerColumn: 'owner_id' },
    reports: {
      references: { reporter_id: 'readers', target_id: 'readers' },
      overwrites: ['state'],
    },
    hidden_names: { references: { target_id: 'readers' } },
    audit_entries: { references: { moderator_id: 'readers', target_id: 'readers' } },
  },
  restoreReads: ['readers', 'circle_members', 'suspensions'],
  afterRestore: restorePeople,
};

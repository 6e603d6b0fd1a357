import type { ServerModule } from '../../platform/context';
import { erasedReaders, readers } from '../../platform/db/tables/account';
import { digest } from '../../platform/digest';
import { eraseClosedAccounts, removeTracesAtStart, removeTracesWhenIdle } from './closing';
import { eraseReader } from './readers';

export const accountModule: ServerModule = {
  jobs: [eraseClosedAccounts, removeTracesWhenIdle],
  onStart: removeTracesAtStart,
  carriedTables: {
    readers: {
      overwrites: [
        'nickname',
        'nickname_key',
        'accepts_requests',
        'is_staff',
        'plan',
        'plan_expires_at',
      ],
    },
    erased_readers: {},
  },
  /** Accounts that were deleted since the backup stay deleted. */
  async afterRestore(tx, context) {
    const erased = new Set((await tx.select().from(erasedReaders)).map(({ idHash }) => idHash));
    for (const reader of await tx.select({ id: readers.id, email: readers.email }).from(readers)) {
      if (erased.has(digest(reader.id))) await eraseReader(tx, reader, context);
    }
  },
};

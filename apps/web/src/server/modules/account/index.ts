import type { ServerModule } from '../../platform/context';
import { erasedReaders } from '../../platform/db/tables/account';
import { eraseClosedAccounts, removeTracesAtStart, removeTracesWhenIdle } from './closing';
import { eraseReader, findErased } from './readers';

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
    const erasures = await tx.select().from(erasedReaders);
    for (const reader of await findErased(tx, erasures)) await eraseReader(tx, reader, context);
  },
};

import type { ServerModule } from '../../platform/context';
import { signalReaders } from '../people/signals';
import { housematesOf } from './housemates';
import { deleteExpiredInvitations } from './invitations';
import { partOnAccountClose, partOnBlock } from './membership';
import { restoreHouseholds } from './restore';

export const householdModule: ServerModule = {
  jobs: [deleteExpiredInvitations],

  onNicknameChange: async (tx, readerId) =>
    signalReaders(tx, ...(await housematesOf(tx, readerId))),
  onBlock: partOnBlock,
  beforeAccountClose: partOnAccountClose,
  // A restore erases an account without closing it first.
  beforeAccountDelete: partOnAccountClose,

  restoreReads: ['readers', 'household_members'],
  afterRestore: restoreHouseholds,
};

import type { ServerModule } from '../../platform/context';
import { deleteExpiredCodes } from './codes';
import { deleteExpiredSessions } from './sessions';
import { deleteExpiredTickets } from './tickets';

export const authModule: ServerModule = {
  jobs: [deleteExpiredCodes, deleteExpiredSessions, deleteExpiredTickets],
  carriedTables: {
    sessions: { references: { reader_id: 'readers' }, ownerColumn: 'reader_id' },
    identities: { references: { reader_id: 'readers' } },
  },
};

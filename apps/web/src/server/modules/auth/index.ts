import type { ServerModule } from '../../platform/context';
import { forgetExpiredCodes } from './codes';
import { forgetExpiredSessions } from './sessions';
import { forgetExpiredTickets } from './tickets';

export const authModule: ServerModule = {
  jobs: [forgetExpiredCodes, forgetExpiredSessions, forgetExpiredTickets],
  carriedTables: {
    sessions: { references: { reader_id: 'readers' }, ownerColumn: 'reader_id' },
    identities: { references: { reader_id: 'readers' } },
  },
};

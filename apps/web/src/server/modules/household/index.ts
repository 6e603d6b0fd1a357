import type { ServerModule } from '../../platform/context';
import { householdInvitations } from '../../platform/db/tables/household';
import { expiryJob } from '../../platform/jobs/scheduler';
import { HOUR } from '../../platform/services/clock';

export const householdModule: ServerModule = {
  jobs: [expiryJob('forget-household-invitations', HOUR, householdInvitations.expiresAt)],
};

import type { ServiceFactory } from '@rafta/web/server/services/index';

export const peopleServices: ServiceFactory = () => ({});

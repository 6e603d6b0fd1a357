import { publicWeb } from '@rafta/web/server/platform/outbound/publicWeb';
import type { ServiceFactory } from '@rafta/web/server/platform/services/index';

/** Admits the local shop. Only a server launched for a person reaches the public web as well. */
export const catalogueServices: ServiceFactory = ({ RAFTA_LOCAL_SHOP, RAFTA_REACH_WEB }) => ({
  addressRule: {
    resolve: async (hostname) => (RAFTA_REACH_WEB ? publicWeb.resolve(hostname) : []),
    allows: (address, port) =>
      `http://${address}:${port}` === RAFTA_LOCAL_SHOP ||
      (Boolean(RAFTA_REACH_WEB) && publicWeb.allows(address, port)),
  },
});

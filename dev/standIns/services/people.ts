import type { ServiceFactory } from '@rafta/web/server/platform/services/index';

export const peopleServices: ServiceFactory = ({ RAFTA_PUSH_URL: url = '' }) => ({
  pushSender: {
    async send(push) {
      await fetch(url, { method: 'POST', body: JSON.stringify(push) });
      return 'sent';
    },
  },
});

import type { AppLanguage } from '@rafta/types';
import { registerPush } from '@rafta/types/endpoints/notices';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { call } from '@/api/client';
import { onForeground } from '@/device/foreground';
import { pathOfLink } from '@/device/localNotification';
import { services } from '@/device/services';
import { useLanguage } from '@/i18n';
import { refreshPeople } from '../peopleRequests';

async function register(language: AppLanguage): Promise<void> {
  const token = await services.push?.register();
  if (token) await call(registerPush, { body: { token, language } });
}

export function usePush(): void {
  const language = useLanguage();
  const linkTo = useLinkTo();

  useEffect(() => {
    // Tokens change and permission is granted later, so each return tries again, quietly.
    const attempt = (): void => void register(language).catch(() => undefined);
    attempt();
    return onForeground(attempt);
  }, [language]);

  useEffect(
    () =>
      services.push?.onMessage(({ link, opened }) => {
        void refreshPeople();
        if (opened) linkTo(pathOfLink(link));
      }),
    [linkTo],
  );
}

import { noticeText } from '@rafta/logic/people';
import type { AppLanguage } from '@rafta/types';
import { listNotices, registerPush } from '@rafta/types/endpoints/notices';
import { useLinkTo } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useEndpoint } from '@/api/queries';
import { onForeground } from '@/device/foreground';
import { pathOfLink } from '@/device/localNotification';
import { services } from '@/device/services';
import { useLanguage } from '@/i18n';
import { onServerChange } from '@/state/serverChanges';
import { showToast } from '@/state/toasts';
import { useOpenNotice } from './useOpenNotice';
import { refreshPeople } from '../peopleQueries';

/** Announces news that arrives while the app is open, with or without a push service. */
function useNoticeToasts(): void {
  const { t } = useTranslation('community');
  const language = useLanguage();
  const open = useOpenNotice();
  const notices = useEndpoint(listNotices, {}).data?.notices;
  const latestKnownAt = useRef<string>(undefined);

  useEffect(() => {
    if (!notices) return;
    const [newest] = notices;
    latestKnownAt.current = latestKnownAt.current ?? newest?.at ?? '';
    if (!newest || newest.at <= latestKnownAt.current) return;
    latestKnownAt.current = newest.at;
    const action = { label: t('inbox.view'), onPress: () => open(newest) };
    if (!newest.seen) showToast(noticeText(newest, language), { action });
  }, [notices, language, open, t]);
}

async function register(language: AppLanguage): Promise<void> {
  const token = await services.push?.register();
  if (token) await call(registerPush, { body: { token, language } });
}

function usePushMessages(): void {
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

export function InboxWatcher(): null {
  useEffect(() => onServerChange('people', refreshPeople), []);
  useNoticeToasts();
  usePushMessages();

  return null;
}

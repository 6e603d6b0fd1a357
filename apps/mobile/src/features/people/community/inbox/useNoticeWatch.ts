import { noticeText } from '@rafta/logic/community';
import { listNotices } from '@rafta/types/endpoints/notices';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { useLanguage } from '@/i18n';
import { refreshUser } from '@/state/session';
import { syncNow } from '@/state/syncStatus';
import { showToast } from '@/state/toasts';
import { refreshPeople } from '../peopleRequests';
import { useOpenNotice } from './useOpenNotice';

const POLL_MS = 30_000;

/** Announces news that arrives while the app is open, with or without a push service. */
export function useNoticeWatch(): void {
  const { t } = useTranslation('community');
  const language = useLanguage();
  const open = useOpenNotice();
  const notices = useEndpoint(listNotices, {}, { refetchInterval: POLL_MS }).data?.notices;
  const knownUpTo = useRef<string>(undefined);

  useEffect(() => {
    if (!notices) return;
    const [newest] = notices;
    knownUpTo.current ??= newest?.at ?? '';
    if (!newest || newest.at <= knownUpTo.current) return;
    knownUpTo.current = newest.at;
    void Promise.all([refreshPeople(), syncNow(), refreshUser()]);
    const action = { label: t('inbox.view'), onPress: () => open(newest) };
    if (!newest.seen) showToast(noticeText(newest, language), { action });
  }, [notices, language, open, t]);
}

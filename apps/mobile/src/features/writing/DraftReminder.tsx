import { useEffect } from 'react';
import { i18n } from '@/i18n';
import { useNavigation } from '@/lib/navigation';
import { dismissToast, showToast, useToast } from '@/state/toasts';
import { listDrafts, resumeDraft } from './drafts';

let openEditors = 0;
let reminderId: number | undefined;

/** An open editor needs no reminder. Returns a function to call when it closes. */
export function suppressDraftReminder(): () => void {
  openEditors += 1;
  if (reminderId !== undefined) dismissToast(reminderId);
  return () => void (openEditors -= 1);
}

/** At each start, offers to resume a draft that was unsaved when the app closed. */
export function DraftReminder(): null {
  const navigation = useNavigation();
  useEffect(() => {
    void listDrafts().then(([draft]) => {
      if (!draft || openEditors > 0) return;
      const onPress = (): void => resumeDraft(navigation, draft);
      showToast(i18n.t('writing:draft.waiting'), {
        action: { label: i18n.t('writing:draft.resume'), onPress },
      });
      reminderId = useToast.getState().toast?.id;
    });
  }, [navigation]);
  return null;
}

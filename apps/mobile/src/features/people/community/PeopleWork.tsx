import { useLoanReminders } from '../loans/useLoanReminders';
import { useNoticeWatch } from './inbox/useNoticeWatch';
import { usePush } from './inbox/usePush';

export function PeopleWork(): null {
  useNoticeWatch();
  usePush();
  useLoanReminders();
  return null;
}

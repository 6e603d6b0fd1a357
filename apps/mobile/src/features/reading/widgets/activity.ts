import { MINUTE_MS, type Today } from '@rafta/logic/dates';
import { clockOf, goalBarOf, type ActivityState, type ReadingTimer } from '@rafta/logic/reading';
import type { Library } from '@rafta/logic/sync';
import { accentTone, type AccentName } from '@rafta/tokens';
import { i18n } from '@/i18n';
import { capitals, shortened, TITLE_LENGTH } from './words';

export function activityOf(
  library: Library,
  timer: ReadingTimer,
  today: Today,
  accent: AccentName,
): ActivityState {
  const t = i18n.getFixedT(null, ['timer', 'widgets']);
  const goal = goalBarOf(library, timer, today, Date.now());
  return {
    title: shortened(library.row('book', timer.bookId)?.title ?? timer.title, TITLE_LENGTH),
    runningCaption: capitals(t('running')),
    pausedCaption: capitals(t('paused')),
    pauseLabel: t('pause'),
    resumeLabel: t('resume'),
    stopLabel: t('stopTimer'),
    link: 'rafta://timer',
    stopLink: 'rafta://timer?stop=1',
    accent: accentTone(accent, 'dark').text,
    ...clockOf(timer),
    goal: { ...goal, label: t('widgets:goal.length', { goal: goal.length / MINUTE_MS }) },
  };
}

import { followingVolume, upNext } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { SideBySide } from '@/components/layout/SideBySide';
import { useIsLocked } from '@/state/plan';
import { useLibrary } from '@/state/records';
import { PlacedBookRow } from './PlacedBookRow';
import { addToUpNext, useStartBook } from './queue';

/** After a finish: the series' next volume, or else the first book of Up next. */
export function NextOffer({
  finished,
  onLeave,
}: {
  finished: Book;
  onLeave: () => void;
}): ReactElement | null {
  const { t } = useTranslation('upNext');
  const library = useLibrary();
  const start = useStartBook();
  const isLocked = useIsLocked();
  const volume = useMemo(() => followingVolume(library, finished), [library, finished]);
  const queue = upNext(library);
  const next = volume ?? queue[0];
  if (!next) return null;
  return (
    <Section title={t(volume ? 'nextVolume' : 'title')}>
      <PlacedBookRow book={next} onLeave={onLeave} />
      <SideBySide>
        <Button
          compact
          variant="tinted"
          label={t('start')}
          onPress={() => {
            onLeave();
            start(next);
          }}
        />
        {!queue.includes(next) && !isLocked(next.id) && (
          <Button compact variant="muted" label={t('add')} onPress={() => addToUpNext(next.id)} />
        )}
      </SideBySide>
    </Section>
  );
}

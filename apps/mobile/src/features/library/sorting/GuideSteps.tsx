import { spotsIn } from '@rafta/logic/sorting';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ProgressBar } from '@/components/display/Progress';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { SideBySide } from '@/components/layout/SideBySide';
import { TopBar } from '@/components/layout/TopBar';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';
import { MissingFurniture } from '../furniture/MissingFurniture';
import { usePiece } from '../furniture/usePiece';
import { useMayChange } from '@/entities/selection/useMayChange';
import { AcceptSheet, acceptSort } from './AcceptSheet';
import { confirmMove, setGuide, skipMissing, stepBack, type Guide } from './guide';
import { MoveCard } from './MoveCard';
import { SpotList } from './SpotList';
import { useSortPlan } from './useSortPlan';

export function GuideSteps({ guide }: { guide: Guide }): ReactElement {
  const { request, movesMade, steps } = guide;
  const { t } = useTranslation(['sorting', 'common']);
  const { size, space } = useTheme();
  const navigation = useNavigation();
  const mayChange = useMayChange();
  const { name, nameRow } = usePiece(request.piece);
  const { plan, pending } = useSortPlan(request);
  const [asking, setAsking] = useState<'menu' | 'accept' | null>(null);
  const isSaving = useRef(false);
  const move = plan?.moves[0];
  const left = plan?.moves.length ?? 0;
  const progress = t('guide.progress', { number: movesMade + 1, total: movesMade + left });
  useAnnouncement(plan && !move ? t('guide.doneTitle') : undefined);
  if (!name) return <MissingFurniture />;

  /** A press while the card is about to change would answer a card that was never read. */
  function answer(step: () => Promise<void>): void {
    if (pending || isSaving.current) return;
    isSaving.current = true;
    void step().finally(() => (isSaving.current = false));
  }

  function leave(): void {
    setAsking(null);
    navigation.goBack();
    void setGuide(null);
  }

  async function finish(): Promise<void> {
    if (await acceptSort(request)) leave();
  }

  const footer = plan && (
    <>
      <SideBySide>
        <Button
          half
          variant="muted"
          label={t('common:back')}
          disabled={steps.length === 0}
          onPress={() => answer(() => stepBack(guide))}
        />
        {move && (
          <Button
            half
            variant="muted"
            label={t('guide.missing')}
            onPress={() => answer(() => skipMissing(guide, move.book.id))}
          />
        )}
      </SideBySide>
      {move ? (
        <Button
          icon={Check}
          label={t('common:done')}
          onPress={() => mayChange([move.book.id]) && answer(() => confirmMove(guide, move))}
        />
      ) : (
        <BusyButton label={t('guide.finish')} onPress={finish} />
      )}
    </>
  );
  const options = (
    <IconButton icon={Ellipsis} label={t('common:options')} onPress={() => setAsking('menu')} />
  );
  return (
    <Screen
      header={
        <TopBar
          title={name}
          meta={move && progress}
          onClose={navigation.goBack}
          actions={move && options}
        />
      }
      footer={footer}
      contentStyle={{ gap: space.md, paddingBottom: 0 }}
    >
      {!plan && <Skeleton height={size.message} />}
      {plan && move && (
        <>
          <ProgressBar label={progress} value={movesMade / (movesMade + left)} />
          <MoveCard move={move} rows={plan.rows} nameRow={nameRow} />
        </>
      )}
      {plan && !move && (
        <>
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t('guide.doneTitle')}
            message={t('guide.done', { count: movesMade })}
          />
          {plan.absentIds.size > 0 && (
            <Section title={t('guide.absent')}>
              <SpotList spots={spotsIn(plan, plan.absentIds)} nameRow={nameRow} />
            </Section>
          )}
        </>
      )}
      <MenuSheet
        visible={asking === 'menu'}
        onClose={() => setAsking(null)}
        title={t('guide.title')}
        items={[
          { label: t('accept'), icon: CheckCheck, onPress: () => setAsking('accept') },
          { label: t('guide.stop'), description: t('guide.stopHint'), icon: X, onPress: leave },
        ]}
      />
      <AcceptSheet
        visible={asking === 'accept'}
        count={left}
        onClose={() => setAsking(null)}
        onConfirm={finish}
      />
    </Screen>
  );
}

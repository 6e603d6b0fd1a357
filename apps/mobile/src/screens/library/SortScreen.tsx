import { allotmentOf, rememberOrder } from '@rafta/logic/sorting';
import { SHELF_SORTS } from '@rafta/types';
import { sumBy, union } from 'es-toolkit';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Screen } from '@/components/layout/Screen';
import { SideBySide } from '@/components/layout/SideBySide';
import { TopBar } from '@/components/layout/TopBar';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import { usePiece, type PieceParams } from '@/features/library/furniture/usePiece';
import { AcceptSheet, acceptSort } from '@/features/library/sorting/AcceptSheet';
import { setGuide, useGuide } from '@/features/library/sorting/guide';
import { SortPreview } from '@/features/library/sorting/SortPreview';
import { UnfinishedSort } from '@/features/library/sorting/UnfinishedSort';
import { useSortPlan } from '@/features/library/sorting/useSortPlan';
import { useMayChange } from '@/entities/selection/useMayChange';
import type { ScreenProps } from '@/lib/navigation';
import { saveEdit } from '@/state/undo';
import { useTheme } from '@/theme';

export function SortScreen({ route, navigation }: ScreenProps<PieceParams>): ReactElement {
  const { t } = useTranslation('sorting');
  const { size, space } = useTheme();
  const mayChange = useMayChange();
  const piece = { entity: route.params.furniture, id: route.params.furnitureId };
  const { name, rows } = usePiece(piece);
  const sortedBy = rows[0]?.bookcase.sortedBy;
  const [by, setBy] = useState(sortedBy ?? 'author');
  const [accepting, setAccepting] = useState(false);
  const { plan, pending } = useSortPlan({ piece, by });
  const count = plan?.moves.length ?? 0;
  const total = sumBy(plan?.rows ?? [], ({ present }) => present.length);
  const summary = count > 0 ? t('moves', { count, total }) : t('noMoves');
  useAnnouncement(total > 1 ? summary : undefined);
  if (!name) return <MissingFurniture />;

  const header = <TopBar title={t('title')} meta={[{ name }]} onBack={navigation.goBack} />;
  if (!plan || total < 2) {
    return (
      <Screen header={header}>
        {plan ? (
          <EmptyState icon={ArrowDownAZ} title={t('empty.title')} message={t('empty.message')} />
        ) : (
          <Skeleton height={size.message} />
        )}
      </Screen>
    );
  }

  const isReady = (): boolean => {
    // A lent book has no move, but its place can still go to another shelf.
    const reshelved = plan.rows.flatMap(({ place, sorted }) =>
      sorted.filter(({ shelfId }) => shelfId !== place.shelf.id),
    );
    const changed = union(
      plan.moves.map(({ book }) => book.id),
      reshelved.map(({ id }) => id),
    );
    return !pending && changed.every((id) => mayChange([id]));
  };
  const startGuide = (): void => {
    if (!isReady()) return;
    const request = { piece, by, allotment: allotmentOf(plan), missingIds: [] };
    void setGuide({ request, movesMade: 0, steps: [] });
    navigation.replace('Reshelve');
  };
  const accept = async (): Promise<void> => {
    if (!(await acceptSort({ piece, by }))) return;
    if (useGuide.getState().guide?.request.piece.id === piece.id) void setGuide(null);
    setAccepting(false);
    navigation.goBack();
  };

  const footer = (
    <>
      <Text variant="bodyStrong" align="center" role="status">
        {summary}
      </Text>
      <SideBySide>
        <Button
          half
          variant="muted"
          label={t('accept')}
          disabled={count === 0}
          onPress={() => setAccepting(isReady())}
        />
        <Button half label={t('start')} disabled={count === 0} onPress={startGuide} />
      </SideBySide>
    </>
  );
  return (
    <Screen header={header} footer={footer} contentStyle={{ gap: space.md }}>
      <UnfinishedSort onResume={() => navigation.replace('Reshelve')} />
      <ChipRow wrap label={t('sortBy')}>
        {SHELF_SORTS.map((sort) => (
          <Chip
            key={sort}
            label={t(`by.${sort}`)}
            selected={sort === by}
            onPress={() => setBy(sort)}
          />
        ))}
      </ChipRow>
      <SortPreview rows={plan.rows} by={by} />
      <Text variant="small" tone="muted">
        {t('rules')}
      </Text>
      {piece.entity === 'bookcase' && (
        <SettingsGroup>
          <SettingsItem
            label={t('remember')}
            description={t('rememberHint')}
            toggle={{
              checked: sortedBy === by,
              onChange: (isOn) => saveEdit(() => rememberOrder(piece.id, isOn ? by : null)),
            }}
          />
        </SettingsGroup>
      )}
      <AcceptSheet
        visible={accepting}
        count={count}
        onClose={() => setAccepting(false)}
        onConfirm={accept}
      />
    </Screen>
  );
}

import { trash } from '@rafta/logic/trash';
import { reviewOf } from '@rafta/logic/writing';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { IconButton } from '@/components/controls/IconButton';
import { Meta } from '@/components/text/Meta';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Stars } from '@/components/controls/Stars';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue, useLoaded } from '@/state/records';
import { saveWithUndo } from '@/state/undo';
import { makeStyles, useTheme } from '@/theme';
import type { BookPartProps } from '@/entities/book/bookPart';
import { EmptyTab } from './EmptyTab';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { usePaywallGuard } from './usePaywallGuard';

export function BookReview({ book }: BookPartProps): ReactElement {
  const { t } = useTranslation('writing');
  const { formatDate } = useFormat();
  const { size } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const review = useLibraryValue((library) => reviewOf(library, book.id));
  const feelingName = useFeelingName();
  const guard = usePaywallGuard(book.id);
  const write = guard(() => navigation.navigate('Review', { bookId: book.id }));

  if (!useLoaded()) return <Skeleton height={size.textArea} />;
  if (!review) {
    return (
      <>
        <EmptyTab title={t('review.emptyTitle')} message={t('review.emptyMessage')} />
        <Button variant="muted" icon={PenLine} label={t('review.write')} onPress={write} />
      </>
    );
  }
  const remove = (): void =>
    void saveWithUndo(t('review.removed'), (library) => trash(library, 'review', review.id));
  return (
    <Card>
      {review.feeling !== '' && <Text variant="title">{feelingName(review.feeling)}</Text>}
      {review.stars !== null && <Stars value={review.stars} />}
      {review.text !== '' && <Text selectable>{review.text}</Text>}
      <View style={styles.foot}>
        <Meta parts={formatDate(review.updatedAt)} style={styles.date} />
        <IconButton icon={Trash} label={t('review.remove')} onPress={guard(remove)} />
        <IconButton icon={PenLine} label={t('review.edit')} onPress={write} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  foot: { flexDirection: 'row', alignItems: 'center', margin: -space.xs, marginLeft: 0 },
  date: { flex: 1 },
}));

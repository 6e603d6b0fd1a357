import type { ShelfLocation } from '@rafta/logic/shelving';
import type { Spot } from '@rafta/logic/sorting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/text/Text';
import { shelfName } from '@/entities/shelf/placeNames';
import { useTheme } from '@/theme';

const MAX_LISTED = 50;

/** "Huzur belongs on Shelf 4, between Mahur Beste and Saatleri Ayarlama Enstitüsü." */
export function useSpotText(): (spot: Spot, shelf?: string) => string {
  const { t } = useTranslation('sorting');
  const { t: shelfWords } = useTranslation('shelf');
  return ({ book, place, after, before }, shelf) => {
    const kind = after ? (before ? 'between' : 'after') : before ? 'before' : 'alone';
    return t(`spot.${kind}`, {
      title: book.title,
      shelf: shelf ?? shelfName(shelfWords, place),
      after: after?.title,
      before: before?.title,
    });
  };
}

interface Props {
  spots: readonly Spot[];
  nameRow?: (place: ShelfLocation) => string;
}

export function SpotList({ spots, nameRow }: Props): ReactElement {
  const { t } = useTranslation('sorting');
  const { space } = useTheme();
  const spotText = useSpotText();
  return (
    <View style={{ gap: space.sm }}>
      {spots.slice(0, MAX_LISTED).map((spot) => (
        <Text key={spot.book.id}>{spotText(spot, nameRow?.(spot.place))}</Text>
      ))}
      {spots.length > MAX_LISTED && (
        <Text tone="muted">{t('spot.more', { count: spots.length - MAX_LISTED })}</Text>
      )}
    </View>
  );
}

import { countGoneBooks } from '@rafta/logic/books';
import { countUnplacedBooks } from '@rafta/logic/shelving';
import type { LucideIcon } from 'lucide-react-native';
import BookCopy from 'lucide-react-native/icons/book-copy';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import Merge from 'lucide-react-native/icons/merge';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { PagedChipRow } from '@/components/controls/PagedChipRow';
import { useNavigation } from '@/lib/navigation';
import { useLibrary } from '@/state/records';
import { makeStyles, useLayout } from '@/theme';

interface Link {
  icon: LucideIcon;
  label: string;
  count?: number;
  hidden?: boolean;
  onPress: () => void;
}

/** The ways into the library other than by room. They stay in reach under any number of rooms. */
export function LibraryLinks(): ReactElement {
  const { t } = useTranslation(['library', 'browse', 'copies', 'shelf']);
  const styles = useStyles();
  const { gutter, sizeClass } = useLayout();
  const navigation = useNavigation();
  const library = useLibrary();
  const isEmpty = library.count('book') === 0;
  const gone = countGoneBooks(library);
  const wraps = sizeClass !== 'compact';

  const links: Link[] = [
    {
      icon: BookCopy,
      label: t('allBooks'),
      hidden: isEmpty,
      onPress: () => navigation.navigate('Books'),
    },
    {
      icon: ScanBarcode,
      label: t('browse:ownCheck'),
      hidden: isEmpty,
      onPress: () => navigation.navigate('OwnCheck'),
    },
    {
      icon: Inbox,
      label: t('shelf:unplaced'),
      count: countUnplacedBooks(library),
      hidden: isEmpty,
      onPress: () => navigation.navigate('Unplaced'),
    },
    {
      icon: Heart,
      label: t('wishList'),
      count: library.count('wishItem'),
      onPress: () => navigation.navigate('Wishes'),
    },
    {
      icon: Layers,
      label: t('browse:names'),
      hidden: isEmpty,
      onPress: () => navigation.navigate('CollectionIndex'),
    },
    {
      icon: ChartPie,
      label: t('browse:overview'),
      hidden: isEmpty,
      onPress: () => navigation.navigate('CollectionOverview'),
    },
    {
      icon: HandHeart,
      label: t('copies:gone.title'),
      count: gone,
      hidden: gone === 0,
      onPress: () => navigation.navigate('GoneBooks'),
    },
    {
      icon: Merge,
      label: t('copies:duplicates.title'),
      hidden: library.count('book') < 2,
      onPress: () => navigation.navigate('Duplicates'),
    },
  ];
  const chips = links.map(
    ({ hidden, count, ...link }) =>
      !hidden && <Chip key={link.label} count={count || undefined} {...link} />,
  );

  return (
    <View style={[styles.bar, wraps && { paddingHorizontal: gutter }]}>
      {wraps ? (
        <ChipRow wrap label={t('links')}>
          {chips}
        </ChipRow>
      ) : (
        <PagedChipRow label={t('links')}>{chips}</PagedChipRow>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  bar: { paddingVertical: space.xxs, borderTopWidth: size.border, borderColor: colors.border },
}));

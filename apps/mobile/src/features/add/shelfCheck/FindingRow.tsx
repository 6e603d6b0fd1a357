import type { Finding } from '@rafta/logic/checking';
import { formatIsbn } from '@rafta/logic/isbn';
import { locate } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Tappable } from '@/components/controls/Tappable';
import { IconTile } from '@/components/text/IconTile';
import { Text } from '@/components/text/Text';
import { BookRow } from '@/entities/book/BookRow';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import { shelfPath } from '@/entities/shelf/placeNames';
import { useLibrary } from '@/state/records';
import { makeStyles, useTheme } from '@/theme';
import { fitArea, areaAround, PhotoCrop } from '../shelfPhoto/PhotoCrop';
import { useCheck } from './checks';
import { FINDING_LOOKS } from './findingLooks';
import { useAddUnknown } from './useAddUnknown';
import { usePositionText } from './usePositionText';

interface Props {
  shelfId: string;
  finding: Finding;
  onPress: () => void;
}

export function FindingRow(props: Props): ReactElement {
  const { book } = props.finding;
  return book ? <KnownRow {...props} book={book} /> : <UnknownRow {...props} />;
}

function KnownRow({ finding: { kind }, book, onPress }: Props & { book: Book }): ReactElement {
  const { t } = useTranslation('shelfCheck');
  const { t: shelf } = useTranslation('shelf');
  const place = locate(useLibrary(), book.id);
  const loan = useOpenLoan(book.id);
  const position = usePositionText(book.id);
  const origins: Partial<Record<typeof kind, string>> = {
    moved: t('wasAt', { position }),
    otherShelf: t('wasOn', { place: shelfPath(shelf, place) }),
  };
  return (
    <BookRow book={book} onPress={onPress}>
      <Text variant="small" tone={FINDING_LOOKS[kind].tone}>
        {origins[kind] ?? t(`kind.${kind}`)}
      </Text>
      {loan && (
        <Text variant="small" tone="warning">
          {t('stillLent', { name: loan.borrowerName })}
        </Text>
      )}
    </BookRow>
  );
}

function UnknownRow({ shelfId, finding, onPress }: Props): ReactElement {
  const { t } = useTranslation(['shelfCheck', 'common']);
  const { size } = useTheme();
  const styles = useStyles();
  const addUnknown = useAddUnknown(shelfId);
  const [seen] = finding.appearances;
  const part = useCheck(shelfId).parts.find(({ id }) => id === seen?.partId);
  const name = (seen ? finding.text : formatIsbn(finding.text)) || t('unread');
  return (
    <View style={styles.row}>
      <Tappable onPress={onPress} style={styles.control}>
        {seen && part ? (
          <View style={styles.thumbnail}>
            <PhotoCrop
              photo={part.photo}
              {...fitArea(areaAround(seen.outline), size.coverRow, size.coverRowHeight)}
              outlines={[{ ...seen, tone: 'accent' }]}
            />
          </View>
        ) : (
          <IconTile icon={ScanBarcode} />
        )}
        <Text tone={finding.text ? 'default' : 'muted'} numberOfLines={2} style={styles.words}>
          {name}
        </Text>
      </Tappable>
      <BusyButton
        compact
        variant="tinted"
        label={t('common:add')}
        aria-label={t('addNamed', { name })}
        onPress={() => addUnknown(finding)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  thumbnail: { overflow: 'hidden', borderRadius: radius.xs, backgroundColor: colors.muted },
  words: { flex: 1 },
}));

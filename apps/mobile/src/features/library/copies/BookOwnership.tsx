import { isGone } from '@rafta/logic/books';
import { takeBack } from '@rafta/logic/copies';
import { isMine } from '@rafta/logic/plans';
import { compact } from 'es-toolkit';
import Handshake from 'lucide-react-native/icons/handshake';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/text/IconTile';
import { RowText } from '@/components/text/RowText';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useDetailText } from '@/entities/book/useDetailText';
import { useCopyKind } from '@/entities/shelf/useCopyKind';
import { useNavigation } from '@/lib/navigation';
import { saveWithUndo } from '@/state/undo';
import { makeStyles } from '@/theme';
import { PartingSheet } from './PartingSheet';

const PARTING = ['partedTo', 'partedOn'] as const;
const BORROWING = ['acquiredFrom', 'acquiredOn'] as const;

/** Says that a book is borrowed or gone, and offers what comes next. */
export function BookOwnership({ book, locked }: BookPartProps): ReactElement | null {
  const { t } = useTranslation(['copies', 'owners']);
  const styles = useStyles();
  const navigation = useNavigation();
  const detailText = useDetailText();
  const kind = useCopyKind(book);
  const [givingBack, setGivingBack] = useState(false);
  const gone = isGone(book);
  if (!gone && book.keptAt && book.ownership === 'neverOwned')
    return <Notice message={t('owners:kept')} />;
  if (!gone && book.ownership !== 'borrowed') return null;

  async function act(): Promise<void> {
    if (locked) navigation.navigate('Paywall');
    else if (gone) await saveWithUndo(t('gone.isBack'), () => takeBack(book));
    else setGivingBack(true);
  }

  const details = compact((gone ? PARTING : BORROWING).map((name) => detailText(book, name)));
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={gone ? HandHeart : Handshake} tone={gone ? undefined : 'accent'} />
        <RowText label={kind} description={details.join(' · ') || undefined} />
      </View>
      {isMine(book) && (
        <BusyButton
          variant="muted"
          icon={Undo2}
          label={t(gone ? 'gone.takeBack' : 'borrowed.giveBack')}
          onPress={act}
        />
      )}
      <PartingSheet
        book={book}
        visible={givingBack && !gone}
        onClose={() => setGivingBack(false)}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));

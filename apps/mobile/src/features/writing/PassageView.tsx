import { trash } from '@rafta/logic/trash';
import type { Passage, PassageKind } from '@rafta/logic/writing';
import type { Book } from '@rafta/types';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { IconTile } from '@/components/text/IconTile';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { saveWithUndo } from '@/state/undo';
import { useTheme } from '@/theme';
import { BookRow } from '@/entities/book/BookRow';
import { ShareQuoteSheet } from './ShareQuoteSheet';
import { usePaywallGuard } from './usePaywallGuard';

interface Props {
  entity: PassageKind;
  passage: Passage;
  book: Book;
}

const MAX_LARGE_QUOTE_LENGTH = 320;

export function PassageView({ entity, passage, book }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const { formatDate } = useFormat();
  const { fonts } = useTheme();
  const navigation = useNavigation();
  const { id, bookId, page, text } = passage;
  const guard = usePaywallGuard(bookId);
  const [sharing, setSharing] = useState(false);
  const isQuote = entity === 'quote';
  const large = isQuote && text.length <= MAX_LARGE_QUOTE_LENGTH;

  function remove(): void {
    // Navigate away first, so that the screen is never drawn without its passage.
    navigation.goBack();
    void saveWithUndo(t(`${entity}.removed`), (library) => trash(library, entity, id));
  }

  const actions = (
    <>
      <IconButton icon={Trash} label={t(`${entity}.remove`)} onPress={guard(remove)} />
      <IconButton
        icon={PenLine}
        label={t(`${entity}.editing`)}
        onPress={() => navigation.navigate('EditPassage', { entity, id, bookId })}
      />
    </>
  );
  return (
    <Screen
      header={
        <TopBar
          title={t(`${entity}.one`)}
          meta={[page !== null && t('pageShort', { page }), formatDate(passage.createdAt)]}
          onBack={navigation.goBack}
          actions={actions}
        />
      }
      footer={
        isQuote && (
          <Button icon={Share} label={t('share.action')} onPress={() => setSharing(true)} />
        )
      }
    >
      {isQuote && <IconTile icon={Quote} tone="accent" />}
      <Text
        selectable
        variant={large ? 'title' : 'input'}
        style={large && { fontFamily: fonts.displayMedium }}
      >
        {text}
      </Text>
      <View>
        <BookRow
          book={book}
          onPress={() => navigation.navigate('Book', { bookId }, { pop: true })}
        />
      </View>
      <ShareQuoteSheet
        quote={passage}
        book={book}
        visible={sharing}
        onClose={() => setSharing(false)}
      />
    </Screen>
  );
}

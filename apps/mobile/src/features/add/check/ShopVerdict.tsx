import { untitledBook } from '@rafta/logic/catalogue';
import { ownsTheWork, type SoughtBook } from '@rafta/logic/collection';
import type { NewBook } from '@rafta/logic/shelving';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { useVerdict } from '@/entities/book/useVerdict';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { useNavigation } from '@/lib/navigation';
import { saveNewBook } from '../saveNewBook';
import { saveWish } from '../saveWish';
import { ButtonRow } from '../scan/ButtonRow';
import { VerdictCard } from '../verdict/VerdictCard';

interface Props {
  /** Holds only fields that a new book may have. */
  sought: SoughtBook;
  isLookingUp?: boolean;
  /** Buttons to offer where the ISBN alone leaves the question open. */
  whenUnknown?: ReactNode;
}

/** The verdict, with what a reader in a shop does next. */
export function ShopVerdict({ sought, isLookingUp, whenUnknown }: Props): ReactElement | null {
  const { t } = useTranslation(['verdict', 'add']);
  const navigation = useNavigation();
  const needsPro = useNeedsPro();
  const verdict = useVerdict(sought);
  if (!verdict) return null;

  const book: NewBook = { ...sought, title: sought.title || untitledBook(sought.isbn ?? '').title };
  const isSettled = verdict.kind === 'thisEdition' || verdict.kind === 'sameWork';
  return (
    <>
      <VerdictCard sought={sought} verdict={verdict} isLookingUp={isLookingUp} />
      {!isLookingUp && !isSettled && (
        <ButtonRow>
          {verdict.kind === 'unknown' && whenUnknown}
          <BusyButton
            compact
            variant="tinted"
            icon={Plus}
            label={t('buy')}
            onPress={() => (needsPro ? navigation.navigate('Paywall') : saveNewBook(book, null))}
          />
          {!verdict.wish && !ownsTheWork(verdict) && (
            <BusyButton
              compact
              variant="muted"
              icon={Heart}
              label={t('add:wish')}
              onPress={() => saveWish(book)}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}

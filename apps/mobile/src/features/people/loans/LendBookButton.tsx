import { isShelvable } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListAction } from '@/components/lists/ListAction';
import { useIsLocked } from '@/state/plan';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { useLentIds } from '@/entities/loan/useLentIds';
import { LendSheet } from './LendSheet';

/** Picks a book, then lends it. */
export function LendBookButton(): ReactElement {
  const { t } = useTranslation('loans');
  const lentIds = useLentIds();
  const isLocked = useIsLocked();
  const [step, setStep] = useState<'pick' | 'lend'>();
  const [book, setBook] = useState<Book>();
  const close = (): void => setStep(undefined);
  return (
    <>
      <ListAction icon={Plus} label={t('form.lendBook')} onPress={() => setStep('pick')} />
      <BookPickerSheet
        visible={step === 'pick'}
        offers={(each) => isShelvable(each) && !lentIds.has(each.id) && !isLocked(each.id)}
        onClose={close}
        onPick={(picked) => {
          setBook(picked);
          setStep('lend');
        }}
      />
      {book && <LendSheet book={book} visible={step === 'lend'} onClose={close} />}
    </>
  );
}

import { answerLoan, type LoanAnswer, type MemberLoan } from '@rafta/types/endpoints/loans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button, type Action } from '@/components/controls/Button';
import { Divider } from '@/components/layout/Divider';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { useMyId } from '@/state/session';
import { PlainBookRow } from './PlainBookRow';
import { mutatePeople } from './peopleQueries';
import { PersonRow } from './PersonRow';
import { LoanPills } from './LoanPills';
import { RowButtons } from './RowButtons';
import { useLoanAge } from './useLoanAge';

/** A loan as the server shows it to the borrower or to the circle. */
export function MemberLoanRow({ loan }: { loan: MemberLoan }): ReactElement {
  const { t } = useTranslation('loans');
  const { formatDate } = useFormat();
  const [sheet, setSheet] = useState<'details' | 'decline'>();
  const open = (): void => setSheet('details');
  const close = (): void => setSheet(undefined);
  const { book, lender, borrower, dueAt, acceptedAt } = loan;
  const toMe = borrower.id === useMyId();
  const since = useLoanAge()(loan);
  const who = toMe
    ? t('borrowedFrom', { name: lender.nickname })
    : t('between', { lender: lender.nickname, borrower: borrower.nickname });

  const params = { lenderId: lender.id, loanId: loan.id };
  const answering = (answer: LoanAnswer): Action => ({
    label: t(`answer.${answer}`),
    onPress: () => mutatePeople(answerLoan, { params, body: { answer } }, { onDone: close }),
  });

  return (
    <View>
      <PlainBookRow book={book} lines={[who, since]} onPress={open}>
        <LoanPills toMember loan={loan} />
      </PlainBookRow>
      {toMe && (
        <RowButtons>
          {acceptedAt ? (
            <Button compact variant="muted" label={t('giveBack')} onPress={open} />
          ) : (
            <>
              <BusyButton compact {...answering('accept')} />
              <Button
                compact
                variant="muted"
                label={t('answer.decline')}
                onPress={() => setSheet('decline')}
              />
            </>
          )}
        </RowButtons>
      )}
      <Divider />
      <Sheet
        visible={sheet === 'details'}
        title={book.title}
        message={dueAt ? `${since} · ${t('dueOn', { date: formatDate(dueAt) })}` : since}
        footer={toMe && <BusyButton {...answering('return')} />}
        onClose={close}
      >
        <View>
          <PersonRow person={lender} meta={t('lender')} />
          {!toMe && <PersonRow person={borrower} meta={t('borrower')} />}
        </View>
      </Sheet>
      <ConfirmSheet
        visible={sheet === 'decline'}
        title={t('decline.title', { title: book.title })}
        message={t('decline.text', { name: lender.nickname })}
        confirmLabel={t('answer.decline')}
        onClose={close}
        onConfirm={answering('decline').onPress}
      />
    </View>
  );
}

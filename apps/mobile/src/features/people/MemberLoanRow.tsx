import { answerLoan, type LoanAnswer, type MemberLoan } from '@rafta/types/endpoints/loans';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button, type Action } from '@/components/controls/Button';
import { Cluster } from '@/components/layout/Cluster';
import { Divider } from '@/components/layout/Divider';
import { Sheet } from '@/components/sheets/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { useMyId } from '@/state/session';
import { useTheme } from '@/theme';
import { PlainBookRow } from './PlainBookRow';
import { mutatePeople } from './peopleQueries';
import { PersonRow } from './PersonRow';
import { LoanPills } from './LoanPills';

/** A loan as the server shows it to the borrower or to the circle. */
export function MemberLoanRow({ loan }: { loan: MemberLoan }): ReactElement {
  const { t } = useTranslation('loans');
  const { formatDate } = useFormat();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const { book, lender, borrower, lentAt, dueAt, acceptedAt } = loan;
  const toMe = borrower.id === useMyId();
  const since = t('since', { date: formatDate(lentAt) });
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
      <PlainBookRow book={book} lines={[who, since]} onPress={() => setOpen(true)}>
        <LoanPills toMember loan={loan} />
      </PlainBookRow>
      {toMe && (
        <RowButtons>
          {acceptedAt ? (
            <Button compact variant="muted" label={t('giveBack')} onPress={() => setOpen(true)} />
          ) : (
            <>
              <BusyButton compact {...answering('accept')} />
              <BusyButton compact variant="muted" {...answering('decline')} />
            </>
          )}
        </RowButtons>
      )}
      <Divider />
      <Sheet
        visible={open}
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
    </View>
  );
}

/** Lines up under the row's words, past its cover. */
function RowButtons({ children }: { children: ReactNode }): ReactElement {
  const { size, space } = useTheme();
  return (
    <View
      style={{ marginLeft: size.coverRow + space.md, marginTop: -space.xs, marginBottom: space.sm }}
    >
      <Cluster>{children}</Cluster>
    </View>
  );
}

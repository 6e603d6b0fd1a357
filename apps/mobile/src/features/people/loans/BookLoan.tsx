import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { IconTile } from '@/components/text/IconTile';
import { RowText } from '@/components/text/RowText';
import { Text } from '@/components/text/Text';
import type { BookPartProps } from '@/entities/book/bookPart';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import { useTheme } from '@/theme';
import { LoanMenu, markReturned } from './LoanMenu';
import { LoanPills } from '../LoanPills';
import { useLoanAge } from '../useLoanAge';

/** Says who has the book, above all else on its screen. */
export function BookLoan({ book, locked }: BookPartProps): ReactElement | null {
  const { t } = useTranslation(['loans', 'shelf']);
  const ageOf = useLoanAge();
  const { space } = useTheme();
  const loan = useOpenLoan(book.id);
  const [menuOpen, setMenuOpen] = useState(false);
  if (!loan) return null;
  return (
    <Card style={{ gap: space.md }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
        <IconTile icon={HandHelping} tone="warning" />
        <RowText label={t('shelf:lentTo', { name: loan.borrowerName })} description={ageOf(loan)} />
        <IconButton
          icon={Ellipsis}
          variant="bare"
          label={t('options')}
          onPress={() => setMenuOpen(true)}
        />
      </View>
      <LoanPills loan={loan} toMember={loan.borrowerUserId !== null} />
      {loan.linkEnded === 'declined' && (
        <Text variant="small" tone="muted">
          {t('disputedText', { name: loan.borrowerName })}
        </Text>
      )}
      <BusyButton
        variant="muted"
        icon={Undo2}
        label={t('markReturned')}
        onPress={() => markReturned(loan, locked)}
      />
      <LoanMenu loan={loan} book={book} visible={menuOpen} onClose={() => setMenuOpen(false)} />
    </Card>
  );
}

import { isOverdue } from '@rafta/logic/people';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Pill } from '@/components/display/Pill';
import { Gutters } from '@/components/layout/Gutters';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useRows } from '@/state/records';
import { useToday } from '@/state/today';
import { makeStyles, useTheme } from '@/theme';

/** One line above the rooms, for as long as any book is away. */
export function LoanSummary(): ReactElement | null {
  const { t } = useTranslation('loans');
  const { navigate } = useNavigation();
  const { size } = useTheme();
  const styles = useStyles();
  const today = useToday().date;
  const out = useRows('loan').filter(({ state }) => state === 'out');
  const overdue = out.filter((loan) => isOverdue(loan, today)).length;
  if (out.length === 0) return null;
  return (
    <Gutters>
      <Tappable onPress={() => navigate('Loans')} style={styles.row}>
        <Icon icon={HandHelping} size={size.iconMedium} />
        <Text variant="smallStrong" style={styles.words}>
          {t('booksOut', { count: out.length })}
        </Text>
        {overdue > 0 && (
          <View>
            <Pill tone="danger" label={t('overdue', { count: overdue })} />
          </View>
        )}
        <Icon icon={ChevronRight} size={size.iconSmall} />
      </Tappable>
    </Gutters>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.md,
    paddingHorizontal: space.control,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowText } from '@/components/text/RowText';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { Tick } from '@/components/controls/Tick';
import { makeStyles, useTheme } from '@/theme';
import type { PaywallState } from './usePaywall';

/** A plan that has no price from the store is described, but cannot be chosen. */
export function Offers({ products, offered, chosen, choose }: PaywallState): ReactElement | null {
  const { t } = useTranslation('plan', { keyPrefix: 'offers' });
  const { size } = useTheme();
  const styles = useStyles();
  if (offered.length === 0) return null;
  return (
    <View role={chosen ? 'radiogroup' : 'group'} aria-label={t('title')} style={styles.list}>
      {offered.map((id) => {
        const price = products.data?.find((product) => product.id === id)?.price;
        const words = <RowText label={t(`${id}.title`)} description={t(`${id}.terms`)} />;
        if (!price) {
          return (
            <View key={id} style={styles.offer}>
              {words}
              {products.isPending && <Skeleton width={size.ring} />}
            </View>
          );
        }
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === chosen}
            onPress={() => choose(id)}
            style={[styles.offer, id === chosen && styles.chosen]}
          >
            <Tick round checked={id === chosen} />
            {words}
            <Text variant="heading">{price}</Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  list: { gap: space.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.control,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: accent.text, backgroundColor: accent.tint },
}));

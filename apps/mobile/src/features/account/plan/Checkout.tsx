import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import type { PaywallState } from './usePaywall';

export function Checkout({ products, chosen, order }: PaywallState): ReactElement | null {
  const { t } = useTranslation(['plan', 'common']);
  const { errorMessage } = useFormat();
  if (products.isPending) return null;
  if (products.isError && order.isIdle) {
    const retry = { label: t('common:retry'), onPress: () => products.refetch() };
    return <Notice tone="warning" message={errorMessage(products.error)} action={retry} />;
  }
  if (!products.data?.length) return <Notice message={t('unavailable')} />;

  const restoring = order.isPending && order.variables === 'restore';
  const buying = order.isPending && !restoring;
  const price = products.data.find(({ id }) => id === chosen)?.price;
  return (
    <>
      {order.isError && <Notice tone="danger" message={errorMessage(order.error)} />}
      {order.isSuccess && <Notice message={t(`outcomes.${order.data}`)} />}
      {/* On a small phone the plans lie below the fold, and the button must not stand without its price. */}
      {chosen && price && (
        <Text variant="number" align="center">
          {t(`offers.${chosen}.price`, { price })}
        </Text>
      )}
      {chosen && (
        <Button
          label={t(`offers.${chosen}.buy`)}
          loading={buying}
          disabled={restoring}
          onPress={() => order.mutate(chosen)}
        />
      )}
      <Button
        compact
        variant="bare"
        label={t('restore')}
        loading={restoring}
        disabled={buying}
        onPress={() => order.mutate('restore')}
      />
    </>
  );
}

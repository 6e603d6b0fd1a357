import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { errorMessage } from '../../i18n/errors';
import type { Shop } from './useShop';

export function Checkout({ products, chosen, order }: Shop): ReactElement | null {
  const { t } = useTranslation(['plan', 'common']);
  if (products.isPending) return null;
  if (products.isError && order.isIdle) {
    const retry = { label: t('common:retry'), onPress: () => products.refetch() };
    return <Notice tone="warning" message={errorMessage(products.error)} action={retry} />;
  }
  if (!products.data?.length) return <Notice message={t('unavailable')} />;

  const restoring = order.isPending && order.variables === 'restore';
  const buying = order.isPending && !restoring;
  return (
    <>
      {order.isError && <Notice tone="danger" message={errorMessage(order.error)} />}
      {order.isSuccess && <Notice message={t(`outcomes.${order.data}`)} />}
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

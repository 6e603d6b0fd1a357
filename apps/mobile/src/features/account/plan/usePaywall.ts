import { getPurchasing, type ProductId } from '@rafta/types/endpoints/purchases';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import type { Product } from '@/device/billing';
import { haptics } from '@/device/haptics';
import { services } from '@/device/services';
import { useNavigation } from '@/lib/navigation';
import { useEntitlement } from '@/state/plan';
import { showToast } from '@/state/toasts';
import { buy, OFFERED, restore, storeFailed, type Outcome } from './purchases';

export interface PaywallState {
  /** Empty where nothing can be bought. */
  products: UseQueryResult<Product[], unknown>;
  /** The plans that would give this reader more than they have. */
  offered: readonly ProductId[];
  chosen: ProductId | undefined;
  choose: (productId: ProductId) => void;
  order: UseMutationResult<Outcome, unknown, ProductId | 'restore'>;
}

/** Nobody is asked to pay while the server could not record it. */
async function loadProducts(): Promise<Product[]> {
  const { billing } = services;
  if (!billing || !(await call(getPurchasing, {})).available) return [];
  return billing.getProducts().catch(storeFailed);
}

export function usePaywall(): PaywallState {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const offered = OFFERED[useEntitlement().plan];
  const [preferred, choose] = useState<ProductId>('yearly');
  const products = useQuery({ queryKey: ['products'], queryFn: loadProducts });
  const order = useMutation({
    mutationFn(wanted: ProductId | 'restore'): Promise<Outcome> {
      const billing = services.billing ?? storeFailed(undefined);
      return wanted === 'restore' ? restore(billing) : buy(billing, wanted);
    },
    onSuccess(outcome) {
      if (outcome !== 'purchased' && outcome !== 'restored') return;
      haptics.success();
      showToast(t(`outcomes.${outcome}`), { tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  const onSale = offered.filter((id) => products.data?.some((product) => product.id === id));
  const chosen = onSale.includes(preferred) ? preferred : onSale[0];
  return { products, offered, chosen, choose, order };
}

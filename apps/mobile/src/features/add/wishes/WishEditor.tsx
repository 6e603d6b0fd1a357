import { zodResolver } from '@hookform/resolvers/zod';
import { editWish, wishFormSchema, type Wish } from '@rafta/logic/add';
import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/forms/FormField';
import { Screen } from '@/components/layout/Screen';
import { Segmented } from '@/components/controls/Segmented';
import { TopBar } from '@/components/layout/TopBar';
import { useLanguage } from '@/i18n';
import { useNavigation } from '@/lib/navigation';
import { saveEdit } from '@/state/undo';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { formatAmount, USUAL_CURRENCIES } from '@/i18n/formatPrice';

export function WishEditor({ wish }: { wish: Wish }): ReactElement {
  const { t } = useTranslation(['wishes', 'bookForm', 'common']);
  const navigation = useNavigation();
  const language = useLanguage();
  const [opened] = useState(wish);
  const { title, store, price, currency, url } = opened;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      title,
      store,
      currency,
      url,
      price: price === null ? '' : formatAmount(price, language),
    },
    resolver: zodResolver(wishFormSchema, { error: (issue) => issue.code }),
  });
  const leave = useDiscardGuard(formState.isDirty);
  const submit = handleSubmit(async (details) => {
    if (await saveEdit(() => editWish(opened, details))) leave(navigation.goBack);
  });
  const textError = (code: string): string =>
    t(code === 'too_small' ? 'bookForm:error.title' : 'bookForm:error.tooLong');
  const currencies = uniq([...USUAL_CURRENCIES, currency]).map((value) => ({
    value,
    label: value,
  }));

  return (
    <Screen
      width="form"
      header={<TopBar title={t('edit')} onClose={navigation.goBack} />}
      footer={<Button label={t('common:save')} loading={formState.isSubmitting} onPress={submit} />}
    >
      <FormField
        control={control}
        name="title"
        label={t('bookForm:field.title')}
        describeError={textError}
      />
      <FormField
        control={control}
        name="store"
        label={t('field.store')}
        describeError={textError}
      />
      <FormField
        control={control}
        name="price"
        label={t('field.price')}
        inputMode="decimal"
        describeError={() => t('error.price')}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <Segmented
            label={t('field.currency')}
            options={currencies}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="url"
        label={t('field.url')}
        inputMode="url"
        autoCapitalize="none"
        describeError={() => t('error.url')}
      />
    </Screen>
  );
}

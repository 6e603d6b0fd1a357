import { bookFormValues } from '@rafta/logic/books';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useBusy } from '../../components/useBusy';
import { useNavigation } from '../../routes';
import { makeStyles } from '../../theme';
import type { BookForm } from '../books/form/useBookForm';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import type { Destination } from './DestinationRow';
import { saveNewBook } from './saveNewBook';
import { useNeedsPro } from './useNeedsPro';
import { useShowPlacement } from './useShowPlacement';

export function ManualActions({
  form,
  destination,
}: {
  form: BookForm;
  destination: Destination;
}): ReactElement {
  const { t } = useTranslation(['bookForm', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const needsPro = useNeedsPro();
  const leave = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const showPlacement = useShowPlacement(destination);

  const saveThen = (next: (bookId: string) => void): (() => Promise<unknown>) =>
    form.handleSubmit(async (details) => {
      if (needsPro) return navigation.navigate('Paywall');
      const bookId = await saveNewBook(details, destination ?? null);
      if (bookId) next(bookId);
    });

  function startNext(): void {
    form.setFocus('title');
    // The next book on a shelf is usually in the same language.
    form.reset(bookFormValues({ language: form.getValues('language') }), { keepFieldsRef: true });
  }

  const [placing, saveAndPlace] = useBusy(saveThen((bookId) => leave(() => showPlacement(bookId))));
  const [continuing, saveAndContinue] = useBusy(saveThen(startNext));
  const busy = placing || continuing;
  return (
    <View style={styles.row}>
      <Button
        variant="muted"
        label={t('add.another')}
        disabled={busy}
        onPress={saveAndContinue}
        style={styles.action}
      />
      <Button
        label={t('common:save')}
        disabled={busy}
        onPress={saveAndPlace}
        style={styles.action}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
}));

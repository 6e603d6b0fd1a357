import { nextVolume, type BookDetails } from '@rafta/logic/books';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { useBusy } from '@/components/controls/useBusy';
import { useNavigation } from '@/lib/navigation';
import { makeStyles } from '@/theme';
import { saveCover } from '@/entities/cover/saveCover';
import { ownedBy, saveNewBook } from './saveNewBook';
import type { AddFlow } from './useAddFlow';

export function ManualActions({ flow }: { flow: AddFlow }): ReactElement {
  const { form, destination, cover, needsPro } = flow;
  const { t } = useTranslation(['bookForm', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();

  const saveThen = (
    next: (bookId: string, details: BookDetails) => void,
  ): (() => Promise<unknown>) =>
    form.handleSubmit(async (details) => {
      if (needsPro) return navigation.navigate('Paywall');
      const bookId = await saveNewBook(ownedBy(flow.ownerId, details), destination ?? null);
      if (!bookId) return;
      await saveCover(bookId, cover);
      next(bookId, details);
    });

  const [placing, saveAndPlace] = useBusy(saveThen(flow.leaveToPlace));
  const [continuing, saveAndContinue] = useBusy(
    saveThen((_, details) => flow.startNext(nextVolume(details))),
  );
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

import type { Library, RefusedChange } from '@rafta/logic/sync';
import type { Change, FieldValues } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useLibraryValue } from '@/state/records';
import { makeStyles } from '@/theme';

interface Props extends RefusedChange {
  onKeep: () => void;
  onDiscard: () => void;
}

function subjectOf(library: Library, { entity, entityId, set }: Change): string {
  const fields: FieldValues = { ...library.row(entity, entityId), ...set };
  const book = library.row('book', String(fields.bookId));
  return String(fields.title ?? fields.name ?? book?.title ?? '');
}

export function RefusedChangeCard({ change, refused, onKeep, onDiscard }: Props): ReactElement {
  const { t } = useTranslation('sync');
  const { errorMessage, formatDateTime } = useFormat();
  const styles = useStyles();
  const subject = useLibraryValue((library) => subjectOf(library, change));
  const text = String(change.set?.text ?? '');
  return (
    <Card>
      <Meta parts={[t(`entity.${change.entity}`), formatDateTime(change.at)]} />
      {subject !== '' && <Text variant="heading">{subject}</Text>}
      {text !== '' && <Text selectable>{text}</Text>}
      <Text variant="small" tone="warning">
        {errorMessage({ code: refused })}
      </Text>
      <View style={styles.actions}>
        {text !== '' && <Button compact label={t('keepAsNote')} onPress={onKeep} />}
        <Button compact variant="muted" label={t('discard')} onPress={onDiscard} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));

import { excerpt } from '@rafta/logic/search';
import type { Passage, PassageKind } from '@rafta/logic/writing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { makeStyles } from '@/theme';
import { SourceLine } from '@/entities/book/SourceLine';

interface Props {
  entity: PassageKind;
  passage: Passage;
  /** Names the book in place of the date. */
  withBook?: boolean;
  /** Shows the part that matches. */
  query?: string;
}

const MAX_LINES = 6;

export function PassageCard({ entity, passage, withBook, query }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const { formatDate } = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, bookId, page, text, createdAt } = passage;
  const book = useRow('book', bookId);
  const parts = query ? excerpt(text, query) : [{ text, matched: false }];
  return (
    <Card testID="passage" onPress={() => navigation.push('Passage', { entity, id })}>
      <View style={entity === 'quote' && styles.quoted}>
        <Text numberOfLines={MAX_LINES}>
          {parts.map((part, at) => (
            <Text key={at} tone={part.matched ? 'accent' : 'default'}>
              {part.text}
            </Text>
          ))}
        </Text>
      </View>
      <View style={styles.source}>
        <SourceLine style={styles.origin}>
          {withBook ? book?.title : formatDate(createdAt)}
        </SourceLine>
        {page !== null && <Meta parts={t('page', { page })} />}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ accent, size, space }) => ({
  quoted: { paddingLeft: space.md, borderLeftWidth: size.focusRing, borderColor: accent.solid },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  origin: { flex: 1 },
}));

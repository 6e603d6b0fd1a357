import { excerpt } from '@rafta/logic/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useRow } from '@/state/records';
import { makeStyles } from '@/theme';

interface Props {
  entity: 'quote' | 'note';
  id: string;
  query: string;
}

export function Excerpt({ entity, id, query }: Props): ReactElement | null {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const writing = useRow(entity, id);
  if (!writing) return null;
  const { page, text } = writing;
  return (
    <View style={styles.excerpt}>
      <Meta parts={[t(entity), page !== null && t('page', { page })]} />
      <Text variant="small" numberOfLines={3}>
        {excerpt(text, query).map((part, at) =>
          part.matched ? (
            <Text key={at} variant="smallStrong" tone="accent">
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ accent, size, space }) => ({
  excerpt: {
    gap: space.xxs,
    marginVertical: space.xs,
    paddingLeft: space.sm,
    borderLeftWidth: size.focusRing,
    borderColor: accent.line,
  },
}));

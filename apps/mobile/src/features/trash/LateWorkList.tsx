import { dismissLateWork, type LateWork } from '@rafta/logic/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Cluster } from '@/components/layout/Cluster';
import { Section } from '@/components/layout/Section';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useLateWork } from '@/state/lateWork';
import { save } from '@/state/save';
import { useRestore } from './actions';
import { useItemText } from './useItemText';

/** The others move up as these are answered. */
const MAX_CARDS = 10;
const MAX_LINES_PER_CARD = 3;

/** Work that landed in something which another device had deleted. */
export function LateWorkList(): ReactElement | null {
  const { t } = useTranslation('trash');
  const { navigate } = useNavigation();
  const { found } = useLateWork();
  if (found.length === 0) return null;
  return (
    <Section
      title={t('lateWork.title')}
      action={{ label: t('lateWork.seeAll'), onPress: () => navigate('Trash') }}
    >
      {found.slice(0, MAX_CARDS).map((late) => (
        <LateWorkCard key={late.item.id} {...late} />
      ))}
    </Section>
  );
}

function LateWorkCard({ item, work }: LateWork): ReactElement {
  const { t } = useTranslation('trash');
  const { titleOf, placeOf } = useItemText();
  const restore = useRestore();
  const more = work.length - MAX_LINES_PER_CARD;
  const hasShelvedBooks = item.entity !== 'book' && work.some(({ entity }) => entity === 'book');
  return (
    <Card>
      <Text variant="heading">{'text' in item.row ? placeOf(item) : titleOf(item)}</Text>
      {work.slice(0, MAX_LINES_PER_CARD).map((each) => (
        <View key={each.row.id}>
          <Meta
            parts={[t(`kind.${each.entity}`), each.row.id === item.id && t('lateWork.edited')]}
          />
          {(each.row.id !== item.id || 'text' in each.row) && (
            <Text numberOfLines={4}>{titleOf(each)}</Text>
          )}
        </View>
      ))}
      {more > 0 && <Meta parts={t('lateWork.more', { count: more })} />}
      <Text variant="small" tone="warning">
        {t(hasShelvedBooks ? 'lateWork.shelved' : 'lateWork.message')}
      </Text>
      <Cluster>
        <Button compact label={t('restore.action')} onPress={() => restore(item)} />
        <Button
          compact
          variant="muted"
          label={t('lateWork.dismiss')}
          onPress={() => save((library) => dismissLateWork(library, item))}
        />
      </Cluster>
    </Card>
  );
}

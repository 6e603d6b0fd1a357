import type { PassageKind } from '@rafta/logic/writing';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Quote from 'lucide-react-native/icons/quote';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useTheme } from '@/theme';
import { SpreadList } from '@/components/lists/SpreadList';
import { PassageCard } from './PassageCard';
import type { Passages } from './usePassages';

interface Props extends Passages {
  entity: PassageKind;
  query: string;
  withBook: boolean;
  onAdd: () => void;
}

function NoPassages({ entity, settled, total, onAdd }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const { radius, size } = useTheme();
  if (!settled) return <Skeleton height={size.textArea} radius={radius.lg} />;
  if (total > 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={entity === 'quote' ? Quote : NotebookPen}
      title={t(`${entity}.emptyTitle`)}
      message={t(`${entity}.emptyMessage`)}
      action={{ label: t(`${entity}.add`), onPress: onAdd }}
    />
  );
}

export function PassageList(props: Props): ReactElement {
  const { entity, query, shown, withBook } = props;
  const { space } = useTheme();
  return (
    <SpreadList
      masonry
      subject={entity + query}
      data={shown}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<NoPassages {...props} />}
      renderItem={({ item }) => (
        <View style={{ paddingBottom: space.md }}>
          <PassageCard entity={entity} passage={item} withBook={withBook} query={query} />
        </View>
      )}
    />
  );
}

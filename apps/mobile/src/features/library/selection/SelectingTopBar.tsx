import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import type { MetaParts } from '@/components/text/Meta';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import type { Selection } from './useSelection';

interface Props {
  title: string;
  meta: MetaParts;
  selection: Selection;
  hasBooks: boolean;
  onSelectAll?: () => void;
  /** More actions, shown while books are not being selected. */
  children?: ReactNode;
}

/** The bar of a screen whose books can be selected. */
export function SelectingTopBar(props: Props): ReactElement {
  const { selection, hasBooks, onSelectAll, children, ...words } = props;
  const { ids, setIds } = selection;
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  if (ids) {
    return (
      <TopBar
        title={ids.size > 0 ? t('select.count', { count: ids.size }) : t('select.none')}
        onClose={() => setIds(null)}
        actions={
          onSelectAll && (
            <Button compact variant="muted" label={t('select.all')} onPress={onSelectAll} />
          )
        }
      />
    );
  }
  const actions = (
    <>
      {hasBooks && (
        <IconButton icon={ListChecks} label={t('select.start')} onPress={() => setIds(new Set())} />
      )}
      {children}
    </>
  );
  return <TopBar {...words} onBack={navigation.goBack} actions={actions} />;
}

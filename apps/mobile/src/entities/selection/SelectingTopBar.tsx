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
  title?: string;
  meta?: MetaParts;
  /** Stands in the place of a title. */
  field?: ReactNode;
  selection: Selection;
  hasBooks: boolean;
  /** More actions, shown while books are not being selected. */
  children?: ReactNode;
}

/** The bar of a screen whose books can be selected. */
export function SelectingTopBar(props: Props): ReactElement {
  const { selection, hasBooks, field, children, ...words } = props;
  const { ids, setIds, hasAll, selectAll } = selection;
  const { t } = useTranslation('selection');
  const navigation = useNavigation();
  const selectNone = (): void => setIds(new Set());
  if (ids) {
    return (
      <TopBar
        title={ids.size > 0 ? t('count', { count: ids.size }) : t('prompt')}
        onClose={() => setIds(null)}
        actions={
          <Button
            compact
            variant="muted"
            label={t(hasAll ? 'none' : 'all')}
            disabled={!selectAll}
            onPress={hasAll || !selectAll ? selectNone : selectAll}
          />
        }
      />
    );
  }
  const actions = (hasBooks || children) && (
    <>
      {hasBooks && <IconButton icon={ListChecks} label={t('start')} onPress={selectNone} />}
      {children}
    </>
  );
  return (
    <TopBar {...words} onBack={navigation.goBack} actions={actions}>
      {field}
    </TopBar>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segmented } from '@/components/controls/Segmented';
import { TopBar } from '@/components/layout/TopBar';
import { useColumn } from '@/components/layout/useColumn';
import { useNavigation } from '@/lib/navigation';
import { useLayout, useTheme } from '@/theme';
import { ADD_TABS, type AddFlow } from './useAddFlow';

export function AddHeader({ flow }: { flow: AddFlow }): ReactElement {
  const { t } = useTranslation(['add', 'book']);
  const navigation = useNavigation();
  const { gutter } = useLayout();
  const { space } = useTheme();
  const column = useColumn('readable');
  return (
    <>
      <TopBar title={t('book:add')} onClose={navigation.goBack} />
      <View style={[column, { paddingHorizontal: gutter, paddingBottom: space.xs }]}>
        <Segmented
          label={t('ways')}
          options={ADD_TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={flow.tab}
          onChange={(tab) => flow.set({ tab })}
        />
      </View>
    </>
  );
}

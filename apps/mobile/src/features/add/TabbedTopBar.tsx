import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Segmented, type ChoiceProps } from '@/components/controls/Segmented';
import { TopBar } from '@/components/layout/TopBar';
import { useColumn } from '@/components/layout/useColumn';
import { useNavigation } from '@/lib/navigation';
import { useLayout, useTheme } from '@/theme';

export function TabbedTopBar<Tab extends string>({
  title,
  ...tabs
}: ChoiceProps<Tab, object> & { title: string }): ReactElement {
  const navigation = useNavigation();
  const { gutter } = useLayout();
  const { space } = useTheme();
  const column = useColumn('readable');
  return (
    <>
      <TopBar title={title} onClose={navigation.goBack} />
      <View style={[column, { paddingHorizontal: gutter, paddingBottom: space.xs }]}>
        <Segmented {...tabs} />
      </View>
    </>
  );
}

import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useTheme } from '../../../theme';
import { AboutBook } from './AboutBook';
import type { BookPartProps } from './bookPart';

interface BookTab {
  value: string;
  label: string;
  count?: number;
  Panel: ComponentType<BookPartProps>;
}

export function BookTabs(part: BookPartProps): ReactElement {
  const { t } = useTranslation('bookDetail');
  const { space } = useTheme();
  const [chosen, setChosen] = useState('about');
  const tabs: BookTab[] = [{ value: 'about', label: t('about.tab'), Panel: AboutBook }];
  return (
    <View style={{ gap: space.lg }}>
      <UnderlineTabs options={tabs} value={chosen} onChange={setChosen} />
      {tabs.map(({ value, Panel }) => value === chosen && <Panel key={value} {...part} />)}
    </View>
  );
}

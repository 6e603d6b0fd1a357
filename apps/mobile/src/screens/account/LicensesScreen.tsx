import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { SpreadList } from '@/components/lists/SpreadList';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import type { ScreenProps } from '@/lib/navigation';
import LIBRARIES from '../../../assets/licenses.json';

/** Notices come wrapped for a terminal, which reads badly on a phone. */
const reflow = (notice: string): string =>
  notice
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

export function LicensesScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'licenses' });
  const [shown, setShown] = useState<(typeof LIBRARIES)[number]>();
  return (
    <Screen
      scroll={false}
      header={
        <TopBar
          title={t('title')}
          meta={t('count', { count: LIBRARIES.length })}
          onBack={navigation.goBack}
        />
      }
    >
      <SpreadList
        data={LIBRARIES}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ContainerRow
            fill
            wholeTitle
            icon={Package}
            title={item.name}
            details={[item.license]}
            onPress={() => setShown(item)}
          />
        )}
      />
      <Sheet
        visible={shown !== undefined}
        title={shown?.name}
        message={shown?.homepage || undefined}
        onClose={() => setShown(undefined)}
      >
        <Text variant="small" selectable>
          {shown?.notice ? reflow(shown.notice) : t('usedUnder', { license: shown?.license })}
        </Text>
      </Sheet>
    </Screen>
  );
}

import type { Person } from '@rafta/types';
import { block } from '@rafta/types/endpoints/community';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useNavigation } from '@/lib/navigation';
import { showToast } from '@/state/toasts';
import { PartingByBlock } from '../household/Parting';
import { mutatePeople } from '../peopleQueries';
import { ReportSheet } from '@/entities/report/ReportSheet';

export function SafetyGroup({ person: { id, nickname: name } }: { person: Person }): ReactElement {
  const { t } = useTranslation(['community', 'report']);
  const { goBack } = useNavigation();
  const [sheet, setSheet] = useState<'report' | 'block'>();
  const close = (): void => setSheet(undefined);

  function onDone(): void {
    close();
    goBack();
    showToast(t('block.done', { name }));
  }

  return (
    <>
      <SettingsGroup title={t('profile.safety')}>
        <SettingsItem icon={Flag} label={t('report:action')} onPress={() => setSheet('report')} />
        <SettingsItem
          icon={Ban}
          tone="danger"
          label={t('block.action')}
          onPress={() => setSheet('block')}
        />
      </SettingsGroup>
      <ReportSheet
        visible={sheet === 'report'}
        title={t('report:name', { name })}
        subject={{ kind: 'reader', id }}
        onClose={close}
      />
      <ConfirmSheet
        destructive
        visible={sheet === 'block'}
        title={t('block.title', { name })}
        message={t('block.text')}
        confirmLabel={t('block.action')}
        onClose={close}
        onConfirm={() => mutatePeople(block, { params: { readerId: id } }, { onDone })}
      >
        <PartingByBlock readerId={id} />
      </ConfirmSheet>
    </>
  );
}

import { removeMember, updateCircle, type Circle } from '@rafta/types/endpoints/circles';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { IconButton } from '@/components/controls/IconButton';
import { MenuSheet, type MenuItem } from '@/components/sheets/MenuSheet';
import { useNavigation } from '@/lib/navigation';
import { useMyId } from '@/state/session';
import { mutatePeople } from '../peopleQueries';
import { ReportSheet } from '@/entities/report/ReportSheet';
import { CircleNameSheet } from './CircleNameSheet';
import { useCircleName } from './useCircles';

export function CircleMenu({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation(['circles', 'common']);
  const { goBack } = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'report' | 'leave'>();
  const close = (): void => setSheet(undefined);
  const title = useCircleName()(circle);
  const params = { circleId: circle.id, readerId: useMyId() };
  const isOwner = circle.role === 'owner';
  const succession = isOwner ? t(circle.members.length > 1 ? 'leave.asOwner' : 'leave.asLast') : '';

  const items: MenuItem[] = [
    isOwner
      ? { icon: Pencil, label: t('common:rename'), onPress: () => setSheet('rename') }
      : {
          icon: Flag,
          label: t('report'),
          disabled: !circle.name,
          onPress: () => setSheet('report'),
        },
    { icon: LogOut, label: t('leave.action'), destructive: true, onPress: () => setSheet('leave') },
  ];
  return (
    <View>
      <IconButton icon={Ellipsis} label={t('common:options')} onPress={() => setSheet('menu')} />
      <MenuSheet visible={sheet === 'menu'} title={title} items={items} onClose={close} />
      <CircleNameSheet
        visible={sheet === 'rename'}
        title={t('common:rename')}
        initialValue={circle.name ?? ''}
        onClose={close}
        onSubmit={(name, onError) =>
          mutatePeople(updateCircle, { params, body: { name } }, { onDone: close, onError })
        }
      />
      <ReportSheet
        visible={sheet === 'report'}
        title={t('report')}
        subject={{ kind: 'circle', id: circle.id }}
        onClose={close}
      />
      <ConfirmSheet
        destructive
        visible={sheet === 'leave'}
        title={t('leave.title', { name: title })}
        message={`${t('leave.text')} ${succession}`}
        confirmLabel={t('leave.action')}
        onClose={close}
        onConfirm={() => mutatePeople(removeMember, { params }, { onDone: goBack })}
      />
    </View>
  );
}

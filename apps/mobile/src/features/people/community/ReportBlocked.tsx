import type { Person } from '@rafta/types';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { ReportSheet } from '@/entities/report/ReportSheet';

/** Reporting must not need the block to be lifted first. */
export function ReportBlocked({ person: { id, nickname } }: { person: Person }): ReactElement {
  const { t } = useTranslation('report');
  const [open, setOpen] = useState(false);
  const title = t('name', { name: nickname });
  return (
    <View>
      <IconButton icon={Flag} variant="bare" label={title} onPress={() => setOpen(true)} />
      <ReportSheet
        visible={open}
        title={title}
        subject={{ kind: 'reader', id }}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

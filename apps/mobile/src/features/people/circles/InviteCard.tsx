import { replaceInviteCode, type Circle } from '@rafta/types/endpoints/circles';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Caption } from '@/components/text/Meta';
import { Card } from '@/components/layout/Card';
import { Cluster } from '@/components/layout/Cluster';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Text } from '@/components/text/Text';
import { shareMessage } from '@/state/shareMessage';
import { useTheme } from '@/theme';
import { mutatePeople } from '../peopleQueries';
import { useCircleName } from './useCircles';

export function InviteCard({ circle, code }: { circle: Circle; code: string }): ReactElement {
  const { t } = useTranslation('circles');
  const { space } = useTheme();
  const name = useCircleName()(circle);
  const [replacing, setReplacing] = useState(false);
  const close = (): void => setReplacing(false);

  const invite = (): Promise<void> =>
    shareMessage(t('invite.message', { name, code, link: `rafta://circles?code=${code}` }), {
      copied: t('invite.copied'),
      failed: t('invite.failed'),
    });

  return (
    <Card style={{ gap: space.sm }}>
      <Caption>{t('invite.title')}</Caption>
      <Text selectable variant="display" testID="invite-code" style={{ letterSpacing: space.xs }}>
        {code}
      </Text>
      <Text variant="small" tone="muted">
        {t('invite.text')}
      </Text>
      <Cluster>
        <Button compact icon={Share2} label={t('invite.send')} onPress={invite} />
        <Button
          compact
          variant="muted"
          icon={RefreshCw}
          label={t('invite.replace')}
          onPress={() => setReplacing(true)}
        />
      </Cluster>
      <ConfirmSheet
        visible={replacing}
        title={t('invite.replaceTitle')}
        message={t('invite.replaceText')}
        confirmLabel={t('invite.replace')}
        onClose={close}
        onConfirm={() =>
          mutatePeople(replaceInviteCode, { params: { circleId: circle.id } }, { onDone: close })
        }
      />
    </Card>
  );
}

import { invitationLink } from '@rafta/logic/household';
import { size, space } from '@rafta/tokens';
import {
  createInvitation,
  HOUSEHOLD_LIMITS,
  withdrawInvitation,
  type Invitation,
} from '@rafta/types/endpoints/household';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { QrCode } from '@/components/display/QrCode';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Sheet } from '@/components/sheets/Sheet';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useMyId } from '@/state/session';
import { shareMessage } from '@/state/shareMessage';
import { mutatePeople } from '../peopleQueries';
import { useMemberName, type KnownMember } from './useHousehold';

/** By invitation. The server gives a code only once, and the device stores none. */
const useIssuedCodes = create<Partial<Record<string, string>>>(() => ({}));

const inFours = (code: string): string => code.replace(/(.{4})\B/g, '$1-');

interface Props {
  invitations: readonly Invitation[];
}

export function InviteButton({
  memberCount,
  invitations,
}: Props & { memberCount: number }): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'invite' });
  const [shownId, setShownId] = useState<string>();

  function onDone({ id, code }: { id: string; code: string }): void {
    useIssuedCodes.setState({ [id]: code });
    setShownId(id);
  }

  return (
    <>
      {memberCount < HOUSEHOLD_LIMITS.members ? (
        <BusyButton
          icon={UserRoundPlus}
          variant={memberCount > 0 ? 'tinted' : 'solid'}
          label={t('action')}
          onPress={() => mutatePeople(createInvitation, {}, { onDone })}
        />
      ) : (
        <Text variant="small" tone="muted" align="center">
          {t('full')}
        </Text>
      )}
      <InvitationSheet
        invitation={invitations.find(({ id }) => id === shownId)}
        onClose={() => setShownId(undefined)}
      />
    </>
  );
}

export function InvitationGroup({
  members,
  invitations,
}: Props & { members: readonly KnownMember[] }): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'invite' });
  const { formatDate } = useFormat();
  const myId = useMyId();
  const nameOf = useMemberName(members);
  const [shownId, setShownId] = useState<string>();
  return (
    <>
      {invitations.length > 0 && (
        <SettingsGroup title={t('open')}>
          {invitations.map(({ id, senderId, expiresAt }) => (
            <SettingsItem
              key={id}
              icon={MailOpen}
              label={senderId === myId ? t('yours') : t('theirs', { name: nameOf(senderId) })}
              description={t('until', { date: formatDate(expiresAt) })}
              onPress={() => setShownId(id)}
            />
          ))}
        </SettingsGroup>
      )}
      <InvitationSheet
        invitation={invitations.find(({ id }) => id === shownId)}
        onClose={() => setShownId(undefined)}
      />
    </>
  );
}

interface SheetProps {
  /** The sheet closes by itself once the invitation is used or withdrawn. */
  invitation: Invitation | undefined;
  onClose: () => void;
}

function InvitationSheet({ invitation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation(['household', 'circles']);
  const { formatDate } = useFormat();
  const invitationId = invitation?.id ?? '';
  const code = useIssuedCodes((codes) => codes[invitationId]);

  const send = (issued: string): Promise<void> =>
    shareMessage(t('invite.message', { code: inFours(issued), link: invitationLink(issued) }), {
      copied: t('circles:invite.copied'),
      failed: t('circles:invite.failed'),
    });

  return (
    <Sheet
      visible={invitation !== undefined}
      onClose={onClose}
      title={t('invite.title')}
      message={t(code ? 'invite.text' : 'invite.noCode')}
      footer={
        <>
          {code ? (
            <Button icon={Share2} label={t('invite.send')} onPress={() => send(code)} />
          ) : null}
          <BusyButton
            variant={code ? 'bare' : 'muted'}
            label={t('invite.withdraw')}
            onPress={() => mutatePeople(withdrawInvitation, { params: { invitationId } })}
          />
        </>
      }
    >
      {code ? (
        <View style={styles.code}>
          <QrCode value={invitationLink(code)} label={t('invite.qr')} size={size.qrCode} />
          <Text selectable variant="title" testID="invite-code" style={styles.letters}>
            {inFours(code)}
          </Text>
          <Meta
            align="center"
            parts={t('invite.until', { date: formatDate(invitation?.expiresAt) })}
          />
        </View>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: space.sm },
  letters: { marginTop: space.sm, letterSpacing: space.xxs, textAlign: 'center' },
});

import { findTwinCopies, twinRooms } from '@rafta/logic/home';
import { space } from '@rafta/tokens';
import type { ReplyOf } from '@rafta/types';
import {
  householdCodeSchema,
  joinHousehold,
  previewInvitation,
} from '@rafta/types/endpoints/household';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { call } from '@/api/client';
import { useEndpoint } from '@/api/queries';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { Avatar } from '@/components/display/Avatar';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { ServerPrompt } from '@/components/sheets/ServerPrompt';
import { Sheet } from '@/components/sheets/Sheet';
import { RowText } from '@/components/text/RowText';
import { Text } from '@/components/text/Text';
import { errorCode } from '@/i18n/errors';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { runTask } from '@/lib/scheduler';
import { currentLibrary } from '@/state/records';
import { showToast } from '@/state/toasts';
import { changeMembership } from './changeMembership';
import { SharingTerms } from './SharingTerms';
import { useMemberName } from './useHousehold';

/** Asks for a code, and passes it on once the server knows it, so that a slip can be corrected. */
export function JoinButton({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const { navigate } = useNavigation();
  const [asking, setAsking] = useState(false);

  async function check(typed: string): Promise<void> {
    const code = householdCodeSchema.parse(typed);
    await call(previewInvitation, { body: { code } });
    setAsking(false);
    onCode(code);
  }

  function scan(): void {
    setAsking(false);
    navigate('ScanInvitation');
  }

  return (
    <>
      <Button
        icon={KeyRound}
        variant="muted"
        label={t('code.action')}
        onPress={() => setAsking(true)}
      />
      <ServerPrompt
        visible={asking}
        title={t('code.action')}
        message={t('code.text')}
        label={t('code.label')}
        submitLabel={t('common:continue')}
        autoCapitalize="characters"
        validate={(typed) => householdCodeSchema.safeParse(typed).error && t('code.invalid')}
        onClose={() => setAsking(false)}
        // Looking at an invitation changes nothing, so it cannot have "gone through" unanswered.
        onSubmit={(typed, onError) =>
          check(typed).catch((error: unknown) => onError({ code: errorCode(error) }))
        }
      >
        <Button icon={ScanQrCode} variant="muted" label={t('scan.title')} onPress={scan} />
      </ServerPrompt>
    </>
  );
}

async function hasAnythingTwice(): Promise<boolean> {
  const library = currentLibrary();
  if (twinRooms(library).length > 0) return true;
  return (await runTask(findTwinCopies(library.rows('book')))).length > 0;
}

interface Props {
  code: string | undefined;
  onClose: () => void;
  /** Goes under what is shared. */
  children: ReactNode;
}

export function JoinSheet({ code: given, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const { errorMessage } = useFormat();
  const { navigate } = useNavigation();
  const [failure, setFailure] = useState<unknown>();
  const code = householdCodeSchema.safeParse(given).data;
  const request = { body: { code: code ?? '' } };
  // It is asked once: after joining, the code would be refused as used.
  const preview = useEndpoint(previewInvitation, request, {
    enabled: Boolean(code),
    staleTime: Infinity,
    gcTime: 0,
  });

  async function join(): Promise<void> {
    await changeMembership(joinHousehold, request);
    const needsCombining = await hasAnythingTwice();
    onClose();
    showToast(t('join.done'), { tone: 'success' });
    if (needsCombining) navigate('Combine');
  }

  return (
    <Sheet
      visible={given !== undefined}
      onClose={onClose}
      onHidden={() => setFailure(undefined)}
      title={t('join.title')}
      footer={
        <>
          {failure ? <Notice tone="danger" message={errorMessage(failure)} /> : null}
          {preview.isSuccess && (
            <BusyButton label={t('join.confirm')} onPress={() => join().catch(setFailure)} />
          )}
          {preview.isError && (
            <BusyButton variant="muted" label={t('common:retry')} onPress={preview.refetch} />
          )}
          <Button variant="bare" label={t('common:cancel')} onPress={onClose} />
        </>
      }
    >
      {!code || preview.isError ? (
        <Notice
          tone="danger"
          message={code ? errorMessage({ code: preview.error?.code }) : t('code.invalid')}
        />
      ) : (
        <QueryView query={preview}>
          {(invitation) => <Offer {...invitation}>{children}</Offer>}
        </QueryView>
      )}
    </Sheet>
  );
}

function Offer({
  senderId,
  members,
  children,
}: ReplyOf<typeof previewInvitation> & Pick<Props, 'children'>): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'join' });
  const { formatList } = useFormat();
  const nameOf = useMemberName(members);
  return (
    <>
      <View style={styles.sender}>
        <Avatar seed={senderId} />
        <RowText
          label={t('from', { name: nameOf(senderId) })}
          description={t('with', {
            count: members.length,
            names: formatList(members.map(({ id }) => nameOf(id))),
          })}
        />
      </View>
      <SharingTerms />
      {children}
      <Text variant="small" tone="muted">
        {t('note')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  sender: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});

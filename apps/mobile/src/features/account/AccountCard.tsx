import { size, space, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Avatar } from '@/components/display/Avatar';
import { Card } from '@/components/layout/Card';
import { ServerPrompt } from '@/components/sheets/ServerPrompt';
import { Text } from '@/components/text/Text';
import { useSession } from '@/state/session';
import { nicknameProblem, saveNickname } from './nickname';

interface CardProps {
  renaming: boolean;
  onRenamingChange: (renaming: boolean) => void;
}

export function AccountCard({ renaming, onRenamingChange }: CardProps): ReactElement | null {
  const { t } = useTranslation('account');
  const user = useSession((session) => session.user);
  if (!user?.nickname) return null;
  return (
    <Card style={styles.card}>
      <Avatar seed={user.id} size={size.swatch} />
      <View style={styles.words}>
        <Text variant="heading" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {user.nickname}
        </Text>
        {user.email ? (
          <Text variant="small" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
        ) : null}
        <NicknameSheet
          visible={renaming}
          nickname={user.nickname}
          onClose={() => onRenamingChange(false)}
        />
      </View>
      <IconButton
        icon={Pencil}
        label={t('changeNickname')}
        onPress={() => onRenamingChange(true)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

interface Props {
  visible: boolean;
  nickname: string;
  onClose: () => void;
}

function NicknameSheet({ visible, nickname, onClose }: Props): ReactElement {
  const { t } = useTranslation(['account', 'signIn']);

  return (
    <ServerPrompt
      visible={visible}
      onClose={onClose}
      title={t('changeNickname')}
      message={t('signIn:nickname.text')}
      label={t('signIn:nickname.label')}
      autoCapitalize="none"
      initialValue={nickname}
      validate={nicknameProblem}
      onSubmit={(typed, onError) => saveNickname(typed).then(onClose, onError)}
    />
  );
}

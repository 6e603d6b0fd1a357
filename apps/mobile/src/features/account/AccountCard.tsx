import { size, space, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Card } from '@/components/layout/Card';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/text/Text';
import { useSession } from '@/state/session';
import { NicknameSheet } from './NicknameSheet';

export function AccountCard(): ReactElement | null {
  const { t } = useTranslation('account');
  const user = useSession((session) => session.user);
  const [renaming, setRenaming] = useState(false);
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
          onClose={() => setRenaming(false)}
        />
      </View>
      <IconButton icon={Pencil} label={t('changeNickname')} onPress={() => setRenaming(true)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

import { size } from '@rafta/tokens';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Mark, Wordmark } from '@/components/text/Logo';
import { Caption } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { LegalLinks } from '@/features/account/LegalLinks';
import { DriftingCovers } from '@/features/account/signIn/DriftingCovers';
import { PlatformButtons } from '@/features/account/signIn/PlatformButtons';
import type { ScreenProps } from '@/lib/navigation';
import { useSession } from '@/state/session';
import { makeStyles } from '@/theme';

export function WelcomeScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const expired = useSession((session) => session.expired);
  return (
    <View style={styles.fill}>
      <DriftingCovers />
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.group}>
            <Caption>{t('welcome.caption')}</Caption>
            <View accessible role="heading" aria-level={1} style={styles.brand}>
              <Mark size={size.swatch} />
              <Wordmark />
            </View>
            <Text tone="muted">{t('welcome.text')}</Text>
          </View>
          <View style={styles.group}>
            {expired && <Notice tone="warning" message={t('email.expired')} />}
            <PlatformButtons />
            <Button
              icon={Mail}
              label={t('welcome.start')}
              onPress={() => navigation.navigate('Email')}
            />
            <LegalLinks />
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.form,
    gap: space.huge,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  group: { gap: space.md },
}));

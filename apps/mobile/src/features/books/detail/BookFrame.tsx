import { translucent } from '@rafta/tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useNavigation } from '../../../routes';
import { makeStyles, useLayout, useTheme } from '../../../theme';

interface Props {
  actions: ReactNode;
  children: ReactNode;
}

/** On a phone the buttons float, so that the cover reaches the top edge. */
export function BookFrame({ actions, children }: Props): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const floats = useLayout().sizeClass === 'compact';
  return (
    <View style={styles.fill}>
      {floats && (
        <View style={styles.floating}>
          {/* Keeps the status bar readable over whatever scrolls beneath it. */}
          <LinearGradient
            colors={[colors.background, translucent(colors.background, 0)]}
            style={{ height: top }}
          />
          <View style={styles.buttons}>
            <IconButton icon={ChevronLeft} label={t('back')} onPress={navigation.goBack} />
            <View>{actions}</View>
          </View>
        </View>
      )}
      <Screen
        bleedTop={floats}
        header={!floats && <TopBar onBack={navigation.goBack} actions={actions} />}
      >
        {children}
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  floating: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
}));

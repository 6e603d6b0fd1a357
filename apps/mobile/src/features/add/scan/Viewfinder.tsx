import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { Button, type Action } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { IconTile } from '@/components/text/IconTile';
import { Text } from '@/components/text/Text';
import { BarcodeCamera, type CameraError } from '@/device/BarcodeCamera';
import { isCameraAllowed, openCameraSettings } from '@/device/cameraPermission';
import { makeStyles, useLayout } from '@/theme';
import { ButtonRow } from './ButtonRow';

interface Props {
  onFrame: (codes: string[]) => void;
  /** Small buttons over the picture, and the main ones where there is no picture. */
  otherWays: Required<Action>[];
  /** What to say when there is no picture, if not how else to give an ISBN. */
  troubleText?: string;
}

export function Viewfinder({ onFrame, otherWays, troubleText }: Props): ReactElement {
  const { t } = useTranslation(['scan', 'photos', 'common']);
  const styles = useStyles();
  const isTablet = useLayout().sizeClass !== 'compact';
  const inFront = useScreenFocused();
  const [awake, setAwake] = useState(true);
  const [trouble, setTrouble] = useState<CameraError>();
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      setAwake(state !== 'background');
      // The reader may be back from allowing the camera.
      if (state === 'active' && isCameraAllowed()) setTrouble(undefined);
    });
    return () => subscription.remove();
  }, []);

  if (trouble) {
    const settings = trouble === 'denied' && openCameraSettings;
    return (
      <Card style={styles.trouble}>
        <IconTile icon={CameraOff} />
        <Text variant="small" tone="muted" align="center">
          {troubleText ?? t(trouble)}
        </Text>
        <ButtonRow>
          {otherWays.map((way) => (
            <Button key={way.label} compact variant="tinted" {...way} />
          ))}
          <Button
            compact
            variant="bare"
            label={t(settings ? 'photos:settings' : 'tryCamera')}
            onPress={settings || (() => setTrouble(undefined))}
          />
        </ButtonRow>
      </Card>
    );
  }
  return (
    <View
      role="group"
      aria-label={t('viewfinder')}
      style={[styles.picture, isTablet && styles.tall]}
    >
      {inFront && (
        <BarcodeCamera
          active={awake}
          torch={torch}
          onCodes={onFrame}
          onReady={setHasTorch}
          onError={setTrouble}
        />
      )}
      <View style={styles.guide} />
      <View style={styles.buttons}>
        {hasTorch && (
          <IconButton
            icon={Flashlight}
            variant={torch ? 'solid' : 'muted'}
            label={t(torch ? 'torchOff' : 'torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )}
        {otherWays.map((way) => (
          <IconButton key={way.label} variant="muted" {...way} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  picture: {
    alignItems: 'center',
    paddingVertical: space.xxxl,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.muted,
  },
  tall: { paddingVertical: 2 * space.huge },
  guide: {
    width: '60%',
    maxWidth: size.message,
    height: size.textArea,
    borderRadius: radius.md,
    borderWidth: size.focusRing,
    borderColor: accent.solid,
  },
  buttons: { position: 'absolute', right: space.sm, bottom: space.sm },
  trouble: { alignItems: 'center', gap: space.md },
}));

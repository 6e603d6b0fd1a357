import { EDGE_CORNERS, shiftCorners, type Edge } from '@rafta/logic/checking';
import { sizeOf, type Quad } from '@rafta/logic/pictures';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crop from 'lucide-react-native/icons/crop';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Segmented } from '@/components/controls/Segmented';
import { Measured } from '@/components/layout/Measured';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Text } from '@/components/text/Text';
import { MissingRecord } from '@/entities/MissingRecord';
import { ButtonRow } from '@/features/add/scan/ButtonRow';
import { sightingsOf, trimSpine, useCheck } from '@/features/add/shelfCheck/checks';
import { EdgeEditor } from '@/features/add/shelfCheck/EdgeEditor';
import type { ScreenProps } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { useLayout, useTheme } from '@/theme';

const EDGES = Object.keys(EDGE_CORNERS) as Edge[];

/** Each step is a share of the spine's length. */
const NUDGES = {
  sideways: [
    { way: 'left', icon: ArrowLeft, x: -0.006, y: 0 },
    { way: 'right', icon: ArrowRight, x: 0.006, y: 0 },
  ],
  lengthways: [
    { way: 'up', icon: ArrowUp, x: 0, y: -0.015 },
    { way: 'down', icon: ArrowDown, x: 0, y: 0.015 },
  ],
} as const;

export function SpineEdgesScreen({
  route,
  navigation,
}: ScreenProps<{ shelfId: string; spineKey: string }>): ReactElement {
  const { shelfId, spineKey } = route.params;
  const { t } = useTranslation(['shelfCheck', 'common']);
  const { gutter } = useLayout();
  const { space } = useTheme();
  const check = useCheck(shelfId);
  const [edge, setEdge] = useState<Edge>('left');
  const [edited, setEdited] = useState<Quad>();
  const sighting = sightingsOf(check).find(({ key }) => key === spineKey);
  const book = useRow('book', sighting?.bookId ?? '');
  const found = sighting?.appearances[0];
  const photo = check.parts.find(({ id }) => id === found?.partId)?.photo;
  if (!found || !photo)
    return <MissingRecord icon={Crop} title={t('edges.goneTitle')} message={t('edges.gone')} />;

  const outline = edited ?? found.outline;
  const length = sizeOf(found.outline).height;
  const footer = (
    <>
      <Segmented
        label={t('edges.which')}
        options={EDGES.map((value) => ({ value, label: t(`edges.${value}`) }))}
        value={edge}
        onChange={setEdge}
      />
      <ButtonRow>
        {NUDGES[edge === 'left' || edge === 'right' ? 'sideways' : 'lengthways'].map(
          ({ way, icon, x, y }) => (
            <IconButton
              key={way}
              icon={icon}
              label={t(`edges.nudge.${way}`)}
              onPress={() =>
                setEdited(
                  shiftCorners(
                    outline,
                    EDGE_CORNERS[edge],
                    { x: x * length, y: y * length },
                    photo,
                  ),
                )
              }
            />
          ),
        )}
      </ButtonRow>
      <Button
        label={t('common:done')}
        onPress={() => {
          trimSpine(shelfId, spineKey, found, outline);
          navigation.goBack();
        }}
      />
    </>
  );
  return (
    <Screen
      header={
        <TopBar
          title={t('edges.title')}
          meta={[{ name: book?.title }]}
          onBack={navigation.goBack}
        />
      }
      footer={footer}
      scroll={false}
      width="readable"
      contentStyle={{ paddingHorizontal: gutter, gap: space.md }}
    >
      <Measured>
        {(width, height) => (
          <EdgeEditor
            {...{ photo, outline, width, height }}
            found={found.outline}
            onChange={setEdited}
          />
        )}
      </Measured>
      <Text variant="small" tone="muted" align="center">
        {t('edges.hint')}
      </Text>
    </Screen>
  );
}

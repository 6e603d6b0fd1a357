import { locateShelves, orderedBooks } from '@rafta/logic/shelving';
import type { Bookcase } from '@rafta/types';
import { compact } from 'es-toolkit';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { shelfName } from '@/entities/shelf/placeNames';
import { SketchView, useSketchStyle } from '@/entities/shelf/SketchView';
import { useLibrary } from '@/state/records';
import { useTheme } from '@/theme';
import { BAY_INSET, type Point } from '../drag/boardGeometry';
import { BookcaseFrame } from './BookcaseFrame';
import { BoxFrame } from './BoxFrame';
import type { IsLit } from './useSpotlight';
import { fitWhole } from './wholeFit';

const FRAMES = { shelves: BookcaseFrame, box: BoxFrame, pile: Fragment };

interface Props {
  bookcase: Bookcase;
  isLit: IsLit;
  width: number;
  height: number;
  onTap: (point: Point) => void;
}

/** Every book of a bookcase, pile or box at once. A screen reader gets each row's counts. */
export function WholeView({ bookcase, isLit, width, height, onTap }: Props): ReactElement {
  const { t } = useTranslation(['shelf', 'furniture']);
  const { accent } = useTheme();
  const color = bookcase.kind === 'box' ? accent.solid : accent.text;
  const library = useLibrary();
  const style = useSketchStyle();
  const fit = useMemo(() => {
    const lit = isLit ? { includes: isLit, color } : undefined;
    return fitWhole(library, bookcase, { width, height }, { ...style, lit });
  }, [library, bookcase, width, height, style, isLit, color]);
  const tap = useTapGesture({
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, { x, y });
    },
  });

  const rows = locateShelves(library, bookcase.id).map((place) => {
    const books = orderedBooks(library, place.shelf.id);
    const matches =
      isLit && t('furniture:spotlight.matches', { count: books.filter(isLit).length });
    return compact([shelfName(t, place), t('books', { count: books.length }), matches]).join(', ');
  });
  const Frame = FRAMES[bookcase.kind];
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="img"
        aria-label={rows.join('. ')}
        testID="whole-bookcase"
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.centred, { width: fit.width + 2 * BAY_INSET, top: fit.frameTop }]}>
          <Frame>
            <View style={styles.centred}>
              <SketchView sketch={fit.sketch} width={fit.width} height={fit.height} />
            </View>
          </Frame>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });

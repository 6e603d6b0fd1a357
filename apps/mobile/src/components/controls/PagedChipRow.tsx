import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { makeStyles, useLayout } from '@/theme';
import { Icon } from '../text/Icon';
import { ChipRow } from './ChipRow';
import { Tappable } from './Tappable';

/** Less than the whole width, so that a chip that was cut off comes fully into view. */
const SHARE_PER_TURN = 0.7;
const SCROLL_REPORT_MS = 50;

interface Props {
  label: string;
  children: ReactNode;
}

/** A scrolling row for chips that must not be missed: an arrow shows whenever some do not fit. */
export function PagedChipRow({ label, children }: Props): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { gutter } = useLayout();
  const scroller = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scroll, setScroll] = useState({ offset: 0, isAtEnd: false });
  const turn = (): void =>
    scroller.current?.scrollTo({
      x: scroll.isAtEnd ? 0 : scroll.offset + rowWidth * SHARE_PER_TURN,
    });
  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <View style={styles.chips}>
        <ChipRow
          ref={scroller}
          label={label}
          onContentSizeChange={(width) => setContentWidth(width)}
          scrollEventThrottle={SCROLL_REPORT_MS}
          onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
            setScroll({
              offset: contentOffset.x,
              isAtEnd: contentOffset.x + layoutMeasurement.width > contentSize.width - gutter,
            })
          }
        >
          {children}
        </ChipRow>
      </View>
      {contentWidth - gutter > rowWidth && (
        <Tappable
          label={t(scroll.isAtEnd ? 'scrollToStart' : 'scrollOn')}
          onPress={turn}
          style={styles.arrow}
        >
          <Icon icon={scroll.isAtEnd ? ChevronLeft : ChevronRight} />
        </Tappable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  row: { flexDirection: 'row' },
  chips: { flex: 1 },
  arrow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: size.border,
    borderColor: colors.border,
    outlineOffset: -size.focusRing,
  },
}));

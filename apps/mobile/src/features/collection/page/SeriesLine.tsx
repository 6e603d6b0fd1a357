import { wishForVolume, type SeriesRow, type VolumeRange } from '@rafta/logic/collection';
import { trash } from '@rafta/logic/trash';
import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/text/Icon';
import { RowText } from '@/components/text/RowText';
import { Text } from '@/components/text/Text';
import { haptics } from '@/device/haptics';
import type { Selection } from '@/entities/selection/useSelection';
import { saveWithUndo } from '@/state/undo';
import { makeStyles, useTheme } from '@/theme';
import { PlacedBookRow } from './PlacedBookRow';

interface Props {
  name: string;
  row: SeriesRow;
  selection: Selection;
  onOpenRun: (run: VolumeRange) => void;
}

/** A book of a series, or the outline of a missing one, which a tap wishes for. */
export function SeriesLine({ name, row, selection, onOpenRun }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { accent } = useTheme();
  const styles = useStyles();

  if (row.kind === 'gaps') {
    const { first, last } = row;
    return (
      <Tappable style={styles.gap} onPress={() => onOpenRun(row)}>
        <Outline label="…" />
        <RowText
          label={t('volumes', { first, last })}
          description={t('missingRun', { count: last - first + 1 })}
        />
        <View style={styles.mark}>
          <Icon icon={ChevronDown} />
        </View>
      </Tappable>
    );
  }

  const { wish } = row;
  const number = row.number ?? '';
  const title = `${name} ${number}`;
  const volume = number && t('volume', { number });
  function toggleWish(): void {
    haptics.tick();
    void saveWithUndo(t(wish ? 'wishRemoved' : 'wishAdded', { title }), (library) =>
      wish ? trash(library, 'wishItem', wish.id) : [wishForVolume(library, { name, number })],
    );
  }
  const wishControl = {
    role: 'checkbox',
    'aria-checked': wish !== undefined,
    label: t('wish', { title }),
    onPress: toggleWish,
  } as const;
  const heart = <Icon icon={Heart} color={accent.text} fill={wish && accent.text} />;

  if (row.kind === 'book') {
    const trailing = row.isMissing && (
      <Tappable {...wishControl} style={styles.mark}>
        {heart}
      </Tappable>
    );
    return (
      <PlacedBookRow book={row.book} selection={selection} meta={volume} trailing={trailing} />
    );
  }
  const absence = row.kind === 'next' ? 'next' : 'missing';
  return (
    <Tappable {...wishControl} style={styles.gap}>
      <Outline label={row.kind === 'next' ? '+' : number} isWished={wish !== undefined} />
      <RowText
        label={volume}
        description={t(wish ? 'wished' : absence)}
        tone={row.kind === 'next' ? 'muted' : undefined}
      />
      <View style={styles.mark}>{heart}</View>
    </Tappable>
  );
}

function Outline({ label, isWished }: { label: string; isWished?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.outline, isWished && styles.wished]}>
      <Text
        variant="number"
        tone={isWished ? 'accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  outline: {
    width: size.coverRow,
    height: size.coverRowHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xs,
    borderWidth: size.border,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  wished: { borderColor: accent.text, backgroundColor: accent.tint },
  mark: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
}));

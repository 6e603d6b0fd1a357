import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { Tappable } from './Tappable';

const RATINGS = [1, 2, 3, 4, 5];

interface Props {
  value: number | null;
  /** Makes the stars a control. Pressing the chosen star again clears the rating. */
  onChange?: (value: number | null) => void;
  label?: string;
}

export function Stars({ value, onChange, label }: Props): ReactElement {
  const { t } = useTranslation('common');
  const { accent, colors, size } = useTheme();
  const styles = useStyles();

  function star(rating: number): ReactElement {
    const paint =
      rating <= (value ?? 0)
        ? { color: accent.text, fill: accent.solid }
        : { color: colors.outline };
    return (
      <Icon key={rating} icon={Star} size={onChange ? size.iconLarge : size.iconSmall} {...paint} />
    );
  }

  if (!onChange) {
    return (
      <View accessible role="img" aria-label={t('stars', { value: value ?? 0 })} style={styles.row}>
        {RATINGS.map(star)}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RATINGS.map((rating) => (
        <Tappable
          key={rating}
          role="radio"
          label={t('stars', { value: rating })}
          aria-checked={rating === value}
          onPress={() => onChange(rating === value ? null : rating)}
          style={styles.target}
        >
          {star(rating)}
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: { flexDirection: 'row', gap: space.xxs },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));

import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ReactElement } from 'react';
import type { Action } from '@/components/controls/Button';
import { Tappable } from '@/components/controls/Tappable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';

type Props = Required<Action> & { disabled?: boolean };

export function ActionTile({ icon, label, ...control }: Props): ReactElement {
  const { accent } = useTheme();
  const styles = useStyles();
  return (
    <Tappable role="button" style={styles.tile} {...control}>
      <Icon icon={icon} color={accent.text} />
      <Text variant="tab" align="center" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  tile: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
}));

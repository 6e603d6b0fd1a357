import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Button, type Action } from '../controls/Button';
import { IconTile } from '../text/IconTile';
import { Text } from '../text/Text';
import { ShelfPicture } from './ShelfPicture';

interface Props {
  icon: LucideIcon;
  title: string;
  /** 1 where the screen has no other title. */
  headingLevel?: 1 | 2;
  message?: string;
  /** `danger` for an error, `neutral` for offline or no results. */
  tone?: ToneName;
  action?: Action;
  /** Goes under the action. */
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({
  icon,
  title,
  headingLevel = 2,
  message,
  tone = 'accent',
  action,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {tone === 'accent' || tone === 'neutral' ? (
        <ShelfPicture icon={icon} tone={tone} />
      ) : (
        <IconTile icon={icon} size="large" tone={tone} />
      )}
      <View style={styles.words}>
        <Text role="heading" aria-level={headingLevel} variant="subtitle" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button variant={tone === 'accent' ? 'solid' : 'muted'} style={styles.action} {...action} />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.xl,
  },
  words: { width: '100%', maxWidth: size.message, gap: space.sm },
  action: { maxWidth: '100%' },
}));

import { ownsTheWork, type SoughtBook, type Verdict } from '@rafta/logic/collection';
import { formatIsbn } from '@rafta/logic/isbn';
import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useAnnouncement } from '@/components/feedback/useAnnouncement';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useFormat } from '@/i18n/useFormat';
import { useLoaded } from '@/state/records';
import { useSyncStatus } from '@/state/syncStatus';
import { makeStyles, useTheme } from '@/theme';
import { en } from '../strings/verdict';
import { VerdictDetails } from './VerdictDetails';
import { VERDICT_LOOKS } from './verdictLooks';

type HousemateVerdict = keyof typeof en.housemate.headline;

interface Props {
  sought: SoughtBook;
  verdict: Verdict;
  /** The catalogues have yet to say what the ISBN is. */
  isLookingUp?: boolean;
  /** For where the book is described just beside it. */
  compact?: boolean;
  /** Runs before another screen opens, as a sheet must close. */
  onLeave?: () => void;
}

/** The answer to "Do I own it?", large enough to read at arm's length. */
export function VerdictCard({ isLookingUp, compact, ...details }: Props): ReactElement {
  const { t } = useTranslation('verdict');
  const { formatDate } = useFormat();
  const { size, tones } = useTheme();
  const styles = useStyles();
  const loaded = useLoaded();
  const hasPulled = useSyncStatus((status) => status.hasPulled);
  const { sought, verdict } = details;
  const { kind, wish } = verdict;
  const { tone, icon } = VERDICT_LOOKS[kind];
  const ownerId = verdict.copies[0]?.ownerId ?? null;
  const name = useOwnerName()(ownerId);
  const theirs = ownerId && kind in en.housemate.headline && (kind as HousemateVerdict);
  const headline = theirs ? t(`housemate.headline.${theirs}`, { name }) : t(`headline.${kind}`);
  const reason = theirs
    ? t(`housemate.reason.${theirs}`)
    : t(`reason.${kind}`, { date: wish ? formatDate(wish.createdAt) : '' });
  useAnnouncement(loaded ? headline : undefined);
  if (!loaded) return <Skeleton height={size.textArea} />;

  const subject = sought.title
    ? [sought.title, sought.authors?.[0]].filter(Boolean).join(' · ')
    : formatIsbn(sought.isbn ?? '');
  return (
    <Card tone={tone} testID="verdict">
      <View style={styles.top}>
        <View style={[styles.badge, { backgroundColor: tones[tone].solid }]}>
          <Icon icon={icon} size={size.iconLarge} color={tones[tone].onSolid} />
        </View>
        <Text
          role="status"
          variant={compact ? 'title' : 'header'}
          maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          style={styles.headline}
        >
          {headline}
        </Text>
      </View>
      <View>
        {!compact && <Text variant="bodyStrong">{subject}</Text>}
        <Text tone="muted">{isLookingUp && kind === 'unknown' ? t('looking') : reason}</Text>
        {!hasPulled && !ownsTheWork(verdict) && <Text>{t('incomplete')}</Text>}
      </View>
      <VerdictDetails {...details} />
    </Card>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  headline: { flex: 1 },
}));

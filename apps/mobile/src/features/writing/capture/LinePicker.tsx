import { joinLines, tapLine, type PageLine } from '@rafta/logic/writing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Button } from '@/components/controls/Button';
import { Tappable } from '@/components/controls/Tappable';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';

interface Props {
  header: ReactElement;
  lines: PageLine[];
  onChosen: (text: string) => Promise<void>;
}

/** The lines are a list, not boxes on the photo: there they would be too small for a thumb. */
export function LinePicker({ header, lines, onChosen }: Props): ReactElement {
  const { t } = useTranslation('writing');
  const styles = useStyles();
  const [chosen, setChosen] = useState<number[]>([]);
  const count = chosen.length;
  const label = count > 0 ? t('capture.use', { count }) : t('capture.choose');
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <BusyButton
          label={label}
          disabled={count === 0}
          onPress={() => onChosen(joinLines(lines, chosen))}
        />
      }
    >
      <View style={styles.guide}>
        <Text variant="small" tone="muted" style={styles.hint}>
          {t(count > 1 ? 'capture.adjustHint' : 'capture.hint')}
        </Text>
        <Button
          compact
          variant="muted"
          label={t(count > 0 ? 'capture.none' : 'capture.all')}
          onPress={() => setChosen(count > 0 ? [] : [...lines.keys()])}
        />
      </View>
      <View role="group" aria-label={t('capture.lines')}>
        {lines.map(({ text, opensParagraph }, at) => (
          <Tappable
            key={at}
            role="checkbox"
            aria-checked={chosen.includes(at)}
            onPress={() => setChosen(tapLine(chosen, at))}
            style={[
              styles.line,
              opensParagraph && styles.opening,
              chosen.includes(at) && styles.chosen,
            ]}
          >
            <Text>{text}</Text>
          </Tappable>
        ))}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ accent, colors, size, space }) => ({
  content: { gap: space.sm },
  guide: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  hint: { flex: 1 },
  line: {
    justifyContent: 'center',
    paddingVertical: space.inline,
    paddingHorizontal: space.md,
    borderLeftWidth: size.track,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  opening: { marginTop: space.sm },
  chosen: { borderColor: accent.solid, backgroundColor: accent.tint },
}));

import { IMPRINT_FIELDS, type ImprintField, type ImprintLine } from '@rafta/logic/imprint';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Tappable } from '@/components/controls/Tappable';
import { Sheet } from '@/components/sheets/Sheet';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';
import type { FormFiller } from './useFormFiller';

/** The fields that can run over several lines, and what joins those. */
const JOINTS = { title: ' ', authors: ', ', translators: ', ' } as const;
const JOINED_FIELDS = ['title', 'authors', 'translators'] as const;

interface Props {
  filler: FormFiller;
  visible: boolean;
  onClose: () => void;
}

/** The lines are a list, not boxes on the photo: an imprint's are far too small for a thumb. */
export function PageLinesSheet({ filler, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation(['imprint', 'common']);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('lines.title')}
      message={t('lines.hint')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <Lines filler={filler} />
    </Sheet>
  );
}

function Lines({ filler }: { filler: FormFiller }): ReactElement {
  const { t } = useTranslation('bookForm');
  const styles = useStyles();
  const [opened, setOpened] = useState<ImprintLine>();
  const [used, setUsed] = useState<Partial<Record<ImprintField, ImprintLine[]>>>({});

  function noteUse(line: ImprintLine, field: ImprintField, isAdded: boolean): void {
    setUsed({ ...used, [field]: isAdded ? [...(used[field] ?? []), line] : [line] });
    setOpened(undefined);
  }

  return (
    <View>
      {filler.lines.map((line) => {
        const isOpen = line === opened;
        const fields = IMPRINT_FIELDS.filter((field) => used[field]?.includes(line));
        return (
          <View
            key={line.text}
            style={[styles.line, (isOpen || fields.length > 0) && styles.marked]}
          >
            <Tappable
              aria-expanded={isOpen}
              onPress={() => setOpened(isOpen ? undefined : line)}
              style={styles.words}
            >
              <Text>{line.text}</Text>
              {fields.length > 0 && (
                <Meta tone="accent" parts={fields.map((field) => t(`field.${field}`))} />
              )}
            </Tappable>
            {isOpen && (
              <FieldChoices
                filler={filler}
                line={line}
                onUsed={(field, isAdded) => noteUse(line, field, isAdded)}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

interface ChoicesProps {
  filler: FormFiller;
  line: ImprintLine;
  onUsed: (field: ImprintField, isAdded: boolean) => void;
}

function FieldChoices({ filler, line, onUsed }: ChoicesProps): ReactElement {
  const { t } = useTranslation(['imprint', 'bookForm']);
  const inputs = useWatch({ control: filler.form.control });
  const possible = IMPRINT_FIELDS.filter((field) => filler.offer(field, line)[field]);

  function replace(field: ImprintField): void {
    filler.fill(filler.offer(field, line));
    onUsed(field, false);
  }

  function append(field: keyof typeof JOINTS): void {
    const more = filler.offer(field, line)[field];
    filler.fill({ [field]: { ...more, value: [inputs[field], more?.value].join(JOINTS[field]) } });
    onUsed(field, true);
  }

  return (
    <ChipRow wrap label={t('lines.useAs')}>
      {possible.map((field) => (
        <Chip key={field} label={t(`bookForm:field.${field}`)} onPress={() => replace(field)} />
      ))}
      {JOINED_FIELDS.filter((field) => inputs[field] && possible.includes(field)).map((field) => (
        <Chip
          key={field}
          icon={Plus}
          label={t(`lines.add.${field}`)}
          onPress={() => append(field)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = makeStyles(({ accent, colors, size, space }) => ({
  line: { paddingLeft: space.md, borderLeftWidth: size.track, borderColor: colors.border },
  marked: { borderColor: accent.solid },
  words: { justifyContent: 'center', paddingVertical: space.inline },
}));

import type { Finding } from '@rafta/logic/checking';
import { mapQuad, type Quad } from '@rafta/logic/pictures';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { MarkedPhoto } from '../shelfPhoto/MarkedPhoto';
import { removePart, updateCheck, type Part } from './checks';
import { FINDING_LOOKS } from './findingLooks';

/** Where an outline is in the photo as it was taken. */
const inOriginal = ({ photo, original }: Part, outline: Quad): Quad =>
  photo === original ? outline : mapQuad(outline, ({ x, y }) => ({ x: y, y: photo.width - x }));

interface Props {
  shelfId: string;
  part: Part;
  number: number;
  findings: readonly Finding[];
  onOpen: (finding: Finding) => void;
}

export function CheckedPart({ shelfId, part, number, findings, onOpen }: Props): ReactElement {
  const { t } = useTranslation('shelfCheck');
  const rows = uniq(part.spines.map(({ row }) => row)).sort((a, b) => a - b);
  const spines = part.spines
    .filter(({ row }) => row === part.row)
    .flatMap(({ appearances }) => appearances)
    .map(({ outline }) => inOriginal(part, outline));
  const marks = findings.flatMap((finding) =>
    finding.appearances
      .filter(({ partId }) => partId === part.id)
      .map(({ outline }) => ({
        ...FINDING_LOOKS[finding.kind],
        outline: inOriginal(part, outline),
        isQuiet: finding.kind === 'inPlace',
        label: `${finding.book?.title ?? (finding.text || t('unread'))}: ${t(`kind.${finding.kind}`)}`,
        onPress: () => onOpen(finding),
      })),
  );
  const chooseRow = (row: number): void =>
    updateCheck(shelfId, ({ parts }) => ({
      parts: parts.map((one) => (one.id === part.id ? { ...one, row } : one)),
    }));
  return (
    <Section
      title={t('part', { number })}
      action={{ label: t('removePart'), onPress: () => removePart(shelfId, part) }}
    >
      <MarkedPhoto photo={part.original} spines={spines} marks={marks} />
      {rows.length > 1 && (
        <View>
          <Text variant="small" tone="muted">
            {t('whichRow')}
          </Text>
          <ChipRow wrap label={t('whichRow')}>
            {rows.map((row) => (
              <Chip
                key={row}
                role="radio"
                label={t('row', { number: row + 1 })}
                selected={row === part.row}
                onPress={() => chooseRow(row)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Section>
  );
}

import { withVerdict, type Choice, type MergeField, type Preview } from '@rafta/formats/importing';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useFieldName } from './useFieldName';

interface Props {
  preview: Preview;
  choice: Choice;
  onChange: (choice: Choice) => void;
}

function answerFor(
  { verdicts, verdictsByBook }: Choice,
  field: MergeField,
): 'keep' | 'take' | 'mixed' {
  const takes = verdicts[field] ?? false;
  if ([...verdictsByBook.values()].some((own) => own[field] === !takes)) return 'mixed';
  return takes ? 'take' : 'keep';
}

/** Settles a field for every book at once. Each row can still be answered by itself. */
export function MergeOptions({ preview, choice, onChange }: Props): ReactElement | null {
  const { t } = useTranslation('importing');
  const fieldName = useFieldName();
  const [asked, setAsked] = useState<MergeField | null>(null);
  if (preview.merges.size === 0) return null;
  const gaining = preview.groups.gaining.length;
  const differing = choice.completes ? [...preview.differingByField] : [];
  return (
    <>
      <SettingsGroup title={t('preview.here')}>
        <SettingsItem
          icon={Merge}
          label={t('merge.complete')}
          description={gaining > 0 ? t('merge.gaining', { count: gaining }) : undefined}
          toggle={{
            checked: choice.completes,
            onChange: (completes) => onChange({ ...choice, completes }),
          }}
        />
        {differing.map(([field, count]) => (
          <SettingsItem
            key={field}
            icon={GitCompareArrows}
            tone="warning"
            label={fieldName(field)}
            description={t('merge.differsIn', { count })}
            value={t(`merge.${answerFor(choice, field)}`)}
            onPress={() => setAsked(field)}
          />
        ))}
      </SettingsGroup>
      <MenuSheet
        visible={asked !== null}
        title={fieldName(asked)}
        message={t('merge.forAll')}
        onClose={() => setAsked(null)}
        items={(['keep', 'take'] as const).map((answer) => ({
          label: t(`merge.${answer}`),
          selected: asked !== null && answerFor(choice, asked) === answer,
          onPress: () => asked && onChange(withVerdict(choice, asked, answer === 'take')),
        }))}
      />
    </>
  );
}

import { TOPICS } from '@rafta/logic/books';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipGroup, ChipRow } from '@/components/controls/ChipRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useBookNames } from '../useBookNames';
import type { PickerProps } from './useBookForm';

export function TopicsField({ label, value, onChange }: PickerProps<string[]>): ReactElement {
  const { t } = useTranslation(['bookForm', 'common']);
  const { topicName } = useBookNames();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);

  function chipOf(topic: string): ReactElement {
    const selected = value.includes(topic);
    const toggled = selected ? value.filter((other) => other !== topic) : [...value, topic];
    return (
      <Chip
        key={topic}
        role="checkbox"
        label={topicName(topic)}
        selected={selected}
        onPress={() => onChange(toggled)}
      />
    );
  }

  return (
    <ChipGroup label={label}>
      {value.map(chipOf)}
      <Chip icon={Plus} label={t('chooseTopics')} onPress={() => setChoosing(true)} />
      <Sheet
        visible={choosing}
        onClose={close}
        title={label}
        footer={<Button label={t('common:done')} onPress={close} />}
      >
        <ChipRow wrap>{TOPICS.map(chipOf)}</ChipRow>
      </Sheet>
    </ChipGroup>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/text/Text';
import { PassageRow } from './PassageRow';
import { PassageSearch } from './PassageSearch';
import type { PassageChoice } from './usePassageChoice';

interface Props extends PassageChoice {
  hasQuestion: boolean;
}

export function PassageChecklist(props: Props): ReactElement {
  const { hasQuestion, ready, listed, ticked, setTicked } = props;
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const [adding, setAdding] = useState(false);
  return (
    <Section title={t('list')}>
      {listed.map((passage) => (
        <PassageRow
          key={passage.id}
          passage={passage}
          checked={ticked.includes(passage)}
          onPress={() => setTicked(passage, !ticked.includes(passage))}
        />
      ))}
      {listed.length === 0 && (
        <Text tone="muted">{t(hasQuestion && ready ? 'noneFit' : 'hint')}</Text>
      )}
      <Button variant="tinted" icon={Plus} label={t('add')} onPress={() => setAdding(true)} />
      <Sheet visible={adding} onClose={() => setAdding(false)} title={t('add')}>
        <PassageSearch
          onPick={(passage) => {
            setTicked(passage, true);
            setAdding(false);
          }}
        />
      </Sheet>
    </Section>
  );
}

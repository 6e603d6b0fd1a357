import type { Edition } from '@rafta/types/endpoints/catalogue';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/text/Text';
import { useBusy } from '@/components/controls/useBusy';
import { useBookNames } from '@/entities/book/useBookNames';
import { useVerdict } from '@/entities/book/useVerdict';
import { ResultRow } from '../ResultRow';
import { VerdictPill } from '../verdict/VerdictPill';

interface Props {
  edition: Edition;
  onOpen: (edition: Edition) => void;
  onAdd: (edition: Edition) => Promise<void>;
}

export function EditionRow({ edition, onOpen, onAdd }: Props): ReactElement {
  const { t } = useTranslation(['add', 'common']);
  const names = useBookNames();
  const verdict = useVerdict(edition);
  const [, add] = useBusy(() => onAdd(edition));
  const { title, language, year, publisher } = edition;
  const trailing = verdict?.kind !== 'thisEdition' && (
    <Button
      compact
      variant="tinted"
      icon={Plus}
      label={t('common:add')}
      aria-label={t('add', { title })}
      onPress={add}
    />
  );
  return (
    <ResultRow testID="edition" book={edition} onPress={() => onOpen(edition)} trailing={trailing}>
      <Text variant="small" tone="muted">
        {[language && names.languageName(language), year, publisher].filter(Boolean).join(' · ')}
      </Text>
      {verdict && <VerdictPill kind={verdict.kind} />}
    </ResultRow>
  );
}

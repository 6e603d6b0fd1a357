import type { CommunityStats } from '@rafta/types/endpoints/community';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useBookNames } from '@/entities/book/useBookNames';
import { ReportSheet } from '@/entities/report/ReportSheet';

interface Props {
  stats: CommunityStats;
  /** Shows the button. The sheets stay mounted without it, so going offline loses no text. */
  offered: boolean;
}

export function ReportName({ stats, offered }: Props): ReactElement {
  const { t } = useTranslation('report');
  const { topicName } = useBookNames();
  const names = [
    ...stats.topAuthors.map(({ name }) => ({ kind: 'author' as const, name, label: name })),
    ...stats.topTopics.map(({ name }) => ({
      kind: 'topic' as const,
      name,
      label: topicName(name),
    })),
  ];
  const [step, setStep] = useState<'pick' | 'report'>();
  const [picked, setPicked] = useState<(typeof names)[number]>();
  const close = (): void => setStep(undefined);

  return (
    <>
      {offered && names.length > 0 && (
        <Button
          compact
          variant="bare"
          icon={Flag}
          label={t('link')}
          onPress={() => setStep('pick')}
        />
      )}
      <MenuSheet
        visible={step === 'pick'}
        title={t('pick')}
        onClose={close}
        items={names.map((name) => ({
          label: name.label,
          onPress() {
            setPicked(name);
            setStep('report');
          },
        }))}
      />
      {picked && (
        <ReportSheet
          visible={step === 'report'}
          title={t('name', { name: picked.label })}
          subject={{ kind: picked.kind, name: picked.name }}
          onClose={close}
        />
      )}
    </>
  );
}

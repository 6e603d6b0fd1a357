import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { ReportSheet } from '@/entities/report/ReportSheet';
import type { Draft } from './draft';
import { TaskBar } from './TaskBar';
import type { Consultation } from './useConsultation';

interface Props<Kind extends Draft['kind']> {
  consultation: Consultation<Kind>;
  /** What the answer leads to. Starting again then takes second place. */
  action?: ReactNode;
  children: ReactNode;
}

export function AnswerFrame<Kind extends Draft['kind']>(props: Props<Kind>): ReactElement {
  const { consultation, action, children } = props;
  const { kind, exchange, forget } = consultation;
  const { t } = useTranslation(['librarian', 'report']);
  const [reporting, setReporting] = useState(false);
  const again = <Button variant="muted" label={t(`${kind}.again`)} onPress={forget} />;
  return (
    <Screen header={<TaskBar kind={kind} />} footer={action ?? again}>
      {children}
      {action ? again : null}
      <View>
        <Text variant="small" tone="muted" align="center">
          {t(kind === 'summary' ? 'summary.caution' : 'caution')}
        </Text>
        <Button
          compact
          variant="bare"
          icon={Flag}
          label={t('report')}
          onPress={() => setReporting(true)}
        />
      </View>
      <ReportSheet
        visible={reporting}
        title={t('report:answer')}
        message={t('report:answerText')}
        subject={{ kind: 'answer', answer: exchange?.reply.answer ?? '' }}
        onClose={() => setReporting(false)}
      />
    </Screen>
  );
}

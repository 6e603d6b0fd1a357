import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { ReportSheet } from '@/entities/report/ReportSheet';
import type { Payload } from './payload';
import { LibrarianTopBar } from './LibrarianTopBar';
import type { LibrarianCall } from './useLibrarianCall';

interface Props<Kind extends Payload['kind']> {
  librarianCall: LibrarianCall<Kind>;
  /** What the answer leads to. Starting again then takes second place. */
  action?: ReactNode;
  children: ReactNode;
}

export function AnswerFrame<Kind extends Payload['kind']>(props: Props<Kind>): ReactElement {
  const { librarianCall, action, children } = props;
  const { kind, exchange, reset } = librarianCall;
  const { t } = useTranslation(['librarian', 'report']);
  const [reporting, setReporting] = useState(false);
  const again = <Button variant="muted" label={t(`${kind}.again`)} onPress={reset} />;
  return (
    <Screen header={<LibrarianTopBar kind={kind} />} footer={action ?? again}>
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

import { PEOPLE_LIMITS } from '@rafta/types';
import {
  fileReport,
  type ReportKind,
  type ReportReason,
  type ReportSubject,
} from '@rafta/types/endpoints/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '@/api/queries';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Field } from '@/components/forms/Field';
import { Notice } from '@/components/feedback/Notice';
import { Section } from '@/components/layout/Section';
import { Sheet, type SheetProps } from '@/components/sheets/Sheet';
import { useFormat } from '@/i18n/useFormat';
import { showToast } from '@/state/toasts';

interface Props extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'message'> {
  subject: ReportSubject;
}

const NAME_REASONS = ['offensive', 'childSafety', 'spam', 'other'] as const;
const REASONS: Record<ReportKind, readonly ReportReason[]> = {
  reader: ['offensive', 'harassment', 'impersonation', 'childSafety', 'spam', 'other'],
  circle: NAME_REASONS,
  author: NAME_REASONS,
  topic: NAME_REASONS,
  answer: ['offensive', 'childSafety', 'spoiler', 'wrong', 'other'],
};

interface ReportForm {
  reason?: ReportReason;
  text?: string;
  submitted?: boolean;
}

export function ReportSheet({ subject, message, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('report');
  const { errorMessage } = useFormat();
  const [{ reason, text = '', submitted }, setForm] = useState<ReportForm>({});
  const change = (next: ReportForm): void => setForm((form) => ({ ...form, ...next }));
  const report = useEndpointMutation(fileReport, {
    onSuccess() {
      sheet.onClose();
      showToast(t('sent'), { tone: 'success' });
    },
  });
  const limit = PEOPLE_LIMITS.reportText;
  const tooLong = text.length > limit;

  function send(): void {
    change({ submitted: true });
    if (reason && !tooLong) report.mutate({ body: { subject, reason, text } });
  }

  return (
    <Sheet
      {...sheet}
      message={message ?? t('text')}
      dirty={text.trim() !== ''}
      onHidden={() => {
        setForm({});
        report.reset();
      }}
      footer={<Button label={t('send')} loading={report.isPending} onPress={send} />}
    >
      <Section title={t('reason')}>
        <ChipRow wrap label={t('reason')}>
          {REASONS[subject.kind].map((each) => (
            <Chip
              key={each}
              label={t(`reasons.${each}`)}
              selected={each === reason}
              onPress={() => change({ reason: each })}
            />
          ))}
        </ChipRow>
      </Section>
      {submitted && !reason && <Notice tone="danger" message={t('needsReason')} />}
      {report.isError && <Notice tone="danger" message={errorMessage(report.error)} />}
      <Field
        multiline
        label={t('details')}
        limit={limit}
        value={text}
        error={tooLong ? t('tooLong', { count: limit }) : undefined}
        onChangeText={(typed) => change({ text: typed })}
      />
    </Sheet>
  );
}

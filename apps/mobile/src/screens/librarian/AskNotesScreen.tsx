import { LIBRARIAN_LIMITS } from '@rafta/types';
import { passagesFit } from '@rafta/types/endpoints/librarian';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { AnswerFrame } from '@/features/librarian/AnswerFrame';
import { CitingAnswer } from '@/features/librarian/ask/CitingAnswer';
import { PassageChecklist } from '@/features/librarian/ask/PassageChecklist';
import { usePassageChoice } from '@/features/librarian/ask/usePassageChoice';
import { NothingToSend } from '@/features/librarian/NothingToSend';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { useConsultation } from '@/features/librarian/useConsultation';
import { useCount } from '@/state/records';

export function AskNotesScreen(): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const consultation = useConsultation('ask');
  const [typed, setTyped] = useState('');
  const question = typed.trim();
  const choice = usePassageChoice(question);
  const written = useCount('note') + useCount('quote');
  useDiscardGuard(question !== '' && !consultation.exchange);

  if (consultation.exchange) {
    const forget = (): void => {
      setTyped('');
      consultation.forget();
    };
    return (
      <AnswerFrame consultation={{ ...consultation, forget }}>
        <CitingAnswer {...consultation.exchange} />
      </AnswerFrame>
    );
  }

  const passages = choice.ticked;
  const tooLong = question.length > LIBRARIAN_LIMITS.questionCharacters;
  const complete = question !== '' && !tooLong && passages.length > 0;
  return (
    <RequestFrame
      consultation={consultation}
      draft={complete ? { kind: 'ask', question, passages } : null}
      problem={passagesFit(passages) ? undefined : t('tooMuch')}
      instead={written === 0 && <NothingToSend kind="ask" />}
    >
      <Field
        enterKeyHint="done"
        label={t('question')}
        placeholder={t('example')}
        value={typed}
        onChangeText={setTyped}
        limit={tooLong ? LIBRARIAN_LIMITS.questionCharacters : undefined}
        error={tooLong ? t('tooLong') : undefined}
      />
      <PassageChecklist {...choice} hasQuestion={question !== ''} />
    </RequestFrame>
  );
}

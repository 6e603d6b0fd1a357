import { LIBRARIAN_LIMITS } from '@rafta/types';
import { passagesFit } from '@rafta/types/endpoints/librarian';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { AnswerFrame } from '@/features/librarian/AnswerFrame';
import { CitedAnswer } from '@/features/librarian/ask/CitedAnswer';
import { PassageChecklist } from '@/features/librarian/ask/PassageChecklist';
import { usePassageSelection } from '@/features/librarian/ask/usePassageSelection';
import { NothingToSend } from '@/features/librarian/NothingToSend';
import { RequestFrame } from '@/features/librarian/RequestFrame';
import { useLibrarianCall } from '@/features/librarian/useLibrarianCall';
import { useCount } from '@/state/records';

export function AskNotesScreen(): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const librarianCall = useLibrarianCall('ask');
  const [typed, setTyped] = useState('');
  const question = typed.trim();
  const choice = usePassageSelection(question);
  const written = useCount('note') + useCount('quote');
  useDiscardGuard(question !== '' && !librarianCall.exchange);

  if (librarianCall.exchange) {
    const reset = (): void => {
      setTyped('');
      choice.reset();
      librarianCall.reset();
    };
    return (
      <AnswerFrame librarianCall={{ ...librarianCall, reset }}>
        <CitedAnswer {...librarianCall.exchange} />
      </AnswerFrame>
    );
  }

  const passages = choice.ticked;
  const tooLong = question.length > LIBRARIAN_LIMITS.questionCharacters;
  const complete = question !== '' && !tooLong && passages.length > 0;
  return (
    <RequestFrame
      librarianCall={librarianCall}
      payload={complete ? { kind: 'ask', question, passages } : null}
      onUntick={choice.untick}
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

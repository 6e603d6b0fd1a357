import { splitAtCitations } from '@rafta/logic/librarian';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/Pill';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import type { Exchange } from '../useLibrarianCall';
import { PassageRow } from './PassageRow';

export function CitedAnswer({ sent, reply }: Exchange<'ask'>): ReactElement {
  const { t } = useTranslation('librarian', { keyPrefix: 'ask' });
  const { navigate } = useNavigation();
  const sources = (reply.citations ?? []).flatMap((number) => {
    const passage = sent.passages[number - 1];
    if (!passage) return [];
    const open = (): void => navigate('Passage', { entity: passage.kind, id: passage.id });
    return { number, passage, open };
  });

  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {sent.question}
      </Text>
      <Text selectable>
        {splitAtCitations(reply.answer).map((piece, at) =>
          typeof piece === 'string' ? (
            piece
          ) : (
            <Text
              key={at}
              role="link"
              aria-label={t('source', { number: piece })}
              variant="bodyStrong"
              tone="accent"
              onPress={sources.find(({ number }) => number === piece)?.open}
            >
              {`[${piece}]`}
            </Text>
          ),
        )}
      </Text>
      {sources.length > 0 && (
        <Section title={t('sources')}>
          {sources.map(({ number, passage, open }) => (
            <PassageRow
              key={number}
              passage={passage}
              leading={<Pill tone="accent" label={String(number)} />}
              onPress={open}
            />
          ))}
        </Section>
      )}
    </>
  );
}

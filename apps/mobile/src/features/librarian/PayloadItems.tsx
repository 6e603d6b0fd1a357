import type { Passage } from '@rafta/types/endpoints/librarian';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/controls/Checkbox';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import type { Payload } from './payload';
import { KINDS } from './kinds';
import { PhotoPreview } from './PhotoPreview';

/** "Note · Huzur · page 12". */
export const passageSource = (
  t: TFunction<'librarian'>,
  { kind, bookTitle, page }: Passage,
): string =>
  compact([t(`kinds.${kind}`), bookTitle, page !== null && t('page', { page })]).join(' · ');

interface Props {
  payload: Payload;
  unticked: readonly string[];
  onToggle: (id: string) => void;
}

const line = (parts: (string | 0 | undefined)[]): string => compact(parts).join(' · ');

/** Everything that a request will send, in full. Optional items have a checkbox. */
export function PayloadItems({ payload, unticked, onToggle }: Props): ReactNode {
  const { t } = useTranslation('librarian');
  const needed = (label: string, description: string): ReactElement => (
    <SettingsGroup>
      <SettingsItem icon={KINDS[payload.kind].icon} label={label} description={description} />
    </SettingsGroup>
  );
  const optional = (id: string, label: string, description: string): ReactElement => (
    <Checkbox
      key={id}
      label={label}
      description={description}
      checked={!unticked.includes(id)}
      onChange={() => onToggle(id)}
    />
  );

  switch (payload.kind) {
    case 'recommend':
      return (
        <>
          {payload.books.map(({ id, title, authors, stars }) =>
            optional(id, title, line([authors.join(', '), stars && t('stars', { count: stars })])),
          )}
          {payload.unread?.map(({ id, title, authors }) =>
            optional(id, title, line([authors.join(', '), t('recommend.sources.home')])),
          )}
        </>
      );
    case 'summary': {
      const { title, authors, page } = payload.book;
      return needed(title, line([authors.join(', '), t('upToPage', { page })]));
    }
    case 'ask':
      return (
        <>
          {needed(payload.question, t('ask.question'))}
          {payload.passages.map((passage) =>
            optional(passage.id, passageSource(t, passage), passage.text),
          )}
        </>
      );
    case 'shelf_photo':
      return (
        <>
          <PhotoPreview photo={payload.photo} />
          <Text variant="small">{t('shelf_photo.handling')}</Text>
        </>
      );
  }
}

import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/controls/Checkbox';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { passageSource } from './ask/passageSource';
import type { Draft } from './draft';
import { KINDS } from './kinds';
import { PhotoPreview } from './shelf/PhotoPreview';

interface Props {
  draft: Draft;
  unticked: readonly number[];
  onToggle: (at: number) => void;
}

const line = (parts: (string | 0 | undefined)[]): string => compact(parts).join(' · ');

/** Everything in a request, in full. What it can do without has a tick. */
export function DraftItems({ draft, unticked, onToggle }: Props): ReactNode {
  const { t } = useTranslation('librarian');
  const needed = (label: string, description: string): ReactElement => (
    <SettingsGroup>
      <SettingsItem icon={KINDS[draft.kind].icon} label={label} description={description} />
    </SettingsGroup>
  );
  const optional = (at: number, label: string, description: string): ReactElement => (
    <Checkbox
      key={at}
      label={label}
      description={description}
      checked={!unticked.includes(at)}
      onChange={() => onToggle(at)}
    />
  );

  switch (draft.kind) {
    case 'recommend':
      return draft.books.map(({ title, authors, stars }, at) =>
        optional(at, title, line([authors.join(', '), stars && t('stars', { count: stars })])),
      );
    case 'summary': {
      const { title, authors, page } = draft.book;
      return needed(title, line([authors.join(', '), t('upToPage', { page })]));
    }
    case 'ask':
      return (
        <>
          {needed(draft.question, t('ask.question'))}
          {draft.passages.map((passage, at) =>
            optional(at, passageSource(t, passage), passage.text),
          )}
        </>
      );
    case 'shelf_photo':
      return (
        <>
          <PhotoPreview photo={draft.photo} />
          <Text variant="small">{t('shelf_photo.handling')}</Text>
        </>
      );
  }
}

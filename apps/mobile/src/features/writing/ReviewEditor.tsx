import { reviewForm, writeReview, type ReviewFields } from '@rafta/logic/writing';
import type { Revision } from '@rafta/logic/undo';
import { TEXT_LIMITS, type Book, type Edit } from '@rafta/types';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stars } from '@/components/controls/Stars';
import { FormField } from '@/components/forms/FormField';
import { Section } from '@/components/layout/Section';
import { useFeelingName } from '@/entities/review/useFeelingName';
import { save } from '@/state/save';
import { offerUndo } from '@/state/undo';
import { EditorFrame } from './EditorFrame';
import { FeelingField } from './FeelingField';
import { useDraftForm, useProblemText } from './useDraftForm';
import type { OpenedDraft } from './useOpenedDraft';

const VISIBLE_LINES = 8;

export function ReviewEditor({ draft, restored }: OpenedDraft<ReviewFields>): ReactElement {
  const { t } = useTranslation('writing');
  const { form, finish } = useDraftForm(draft, reviewForm);
  const feelingName = useFeelingName();
  const problemText = useProblemText();

  /** Another book may have a review of its own, so the words of a deleted one's go in a note. */
  function asNote(bookId: string, { feeling, stars, text: thoughts }: ReviewFields): Edit[] {
    const text = [feelingName(feeling), '★'.repeat(stars ?? 0), thoughts]
      .filter(Boolean)
      .join('\n');
    return text ? [{ entity: 'note', entityId: draft.spareId, set: { bookId, text } }] : [];
  }

  const saveIn = ({ id, title }: Book): Promise<void> =>
    form.handleSubmit(async (fields) => {
      const moved = id !== draft.bookId;
      const revisions: Revision[] = [];
      const saved = await save(
        (library) =>
          moved
            ? asNote(id, fields)
            : writeReview(library, draft, fields, new Date().toISOString()),
        revisions,
      );
      if (!saved) return;
      await finish();
      offerUndo(moved ? t('orphan.keptAsNote', { title }) : t('review.saved'), revisions);
    })();

  return (
    <EditorFrame
      title={t('review.title')}
      bookId={draft.bookId}
      restored={restored}
      onSave={saveIn}
    >
      <Controller
        control={form.control}
        name="feeling"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <FeelingField
            value={value}
            onChange={onChange}
            error={error?.message && problemText(error.message)}
          />
        )}
      />
      <Section title={t('review.stars')}>
        <Controller
          control={form.control}
          name="stars"
          render={({ field: { value, onChange } }) => (
            <Stars label={t('review.stars')} value={value} onChange={onChange} />
          )}
        />
      </Section>
      <FormField
        control={form.control}
        name="text"
        multiline
        numberOfLines={VISIBLE_LINES}
        label={t('review.text')}
        placeholder={t('review.placeholder')}
        limit={TEXT_LIMITS.review}
        describeError={problemText}
      />
    </EditorFrame>
  );
}

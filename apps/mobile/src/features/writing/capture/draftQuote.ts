import { typedPassage } from '@rafta/logic/writing';
import { keepDraft } from '../drafts';
import { openDraft } from '../useOpenedDraft';

/** Leaves recognised text for the editor, after anything that was already waiting there. */
export async function draftQuote(bookId: string, recognised: string): Promise<void> {
  const { draft } = await openDraft({ entity: 'quote', bookId }, () => typedPassage());
  const text = [draft.values.text, recognised].filter(Boolean).join('\n\n');
  await keepDraft({ ...draft, values: { ...draft.values, text } });
}

import { derivedId, newId } from '@rafta/logic/ids';
import { DAY_MS } from '@rafta/logic/dates';
import type { Feeling } from '@rafta/logic/writing';
import type { Edit } from '@rafta/types';
import { demoLibrary } from '../demo/demoLibrary';
import { pushEdits } from '../harness/pushEdits';
import type { StandIn } from './standIn';

interface Writings {
  quote?: [page: number, text: string][];
  note?: [page: number, text: string][];
  review?: [feeling: Feeling, stars: number, text: string];
}

/** By title. The quotes are long in the public domain. */
const WRITINGS: Record<string, Writings> = {
  'Pride and Prejudice': {
    quote: [
      [
        54,
        'I declare after all there is no enjoyment like reading! How much sooner one tires of any thing than of a book!',
      ],
      [402, 'Think only of the past as its remembrance gives you pleasure.'],
    ],
    review: ['delighted', 5, 'Funnier than I remembered. I read the letter twice, as she does.'],
  },
  'Jane Eyre': {
    quote: [
      [
        293,
        'I am no bird; and no net ensnares me; I am a free human being with an independent will.',
      ],
    ],
  },
  Middlemarch: {
    quote: [[734, 'What do we live for, if it is not to make life less difficult to each other?']],
    note: [
      [278, 'The narrator stops in mid-sentence to be fair to Casaubon. I pitied him at once.'],
    ],
  },
  'Moby-Dick': { quote: [[61, 'It is not down in any map; true places never are.']] },
  Persuasion: { quote: [[254, 'You pierce my soul. I am half agony, half hope.']] },
  'Kürk Mantolu Madonna': {
    quote: [
      [
        32,
        'İnsanlar birbirlerini tanımanın ne kadar güç olduğunu bildikleri için bu zahmetli işe teşebbüs etmektense, körler gibi rastgele dolaşmayı ve ancak çarpıştıkça birbirlerinin mevcudiyetinden haberdar olmayı tercih ediyorlar.',
      ],
    ],
    review: [
      'sad',
      5,
      'Bir gecede bitti. Ertesi gün iş yerindeki en sessiz insana başka gözle baktım.',
    ],
  },
  'Saatleri Ayarlama Enstitüsü': {
    note: [[112, 'Doktor Ramiz’in ısmarlama rüya istediği yerde vapurda yüksek sesle güldüm.']],
  },
  Çalıkuşu: {
    review: ['nostalgic', 4, 'Annemin kitabıydı. Feride’yi bu kez onun sesiyle okudum.'],
  },
  Huzur: {
    review: ['thoughtful', 4, 'Ağır ilerliyor ama bitince İstanbul’da yürümek istiyor insan.'],
  },
};

function editsFor(bookId: string, { review, ...passages }: Writings): Edit[] {
  const edits = (['quote', 'note'] as const).flatMap((entity) =>
    (passages[entity] ?? []).map(([page, text]): Edit => {
      const createdAt = new Date(Date.now() - (page % 90) * DAY_MS).toISOString();
      return { entity, entityId: newId(), set: { bookId, page, text, createdAt } } as Edit;
    }),
  );
  if (!review) return edits;
  const [feeling, stars, text] = review;
  const set = { bookId, feeling, stars, text };
  return [...edits, { entity: 'review', entityId: derivedId('review', bookId), set }];
}

export const writings: StandIn = {
  seed: (_client, reader) =>
    pushEdits(
      reader,
      demoLibrary().flatMap((edit) => {
        const written = edit.entity === 'book' && 'set' in edit && WRITINGS[edit.set.title ?? ''];
        return written ? editsFor(edit.entityId, written) : [];
      }),
    ),
};

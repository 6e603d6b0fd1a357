import { newId } from '@rafta/logic/ids';
import { libraryOf } from '@rafta/logic/sync';
import { planUndo, undoEdits } from '@rafta/logic/undo';
import { expect, test } from 'vitest';
import { withRestoredCovers } from '../src/archive';
import { atOnce } from '../src/files';

test('undoing a restore takes a book whose cover has uploaded, and spares one that was edited', () => {
  const ids = [newId(), newId()];
  const edit = (entityId, set) => ({ entity: 'book', entityId, set });
  const library = libraryOf(ids.map((id) => edit(id, { title: 'Huzur' })));
  const saved = ids.map((id) => ({ after: library.record('book', id) }));
  library.edit(
    ids.map((id) => edit(id, { coverUrl: 'https://covers.example/1.jpg', coverColor: '#008080' })),
  );
  library.edit([edit(ids[1], { title: 'Kar' })]);

  const revisions = withRestoredCovers(library, saved, new Set(ids));
  library.edit(undoEdits(library, atOnce(planUndo(library, revisions)).steps));
  expect(library.rows('book')).toMatchObject([{ title: 'Kar' }]);
});

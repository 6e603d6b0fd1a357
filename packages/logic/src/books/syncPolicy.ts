import type { AdmissionPolicy, KindPolicy, RecordSource } from '@rafta/sync';
import type { Change, Entity } from '@rafta/types';
import { isShelvable } from '../shelving';

/** `addedAt` decides which five books a free reader keeps, so no edit can change it. */
export const bookPolicy: KindPolicy<Entity> = {
  createdAtField: 'addedAt',
  immutableFields: ['addedAt'],
  replayOrderField: 'addedAt',
  fieldGroups: [
    ['shelfId', 'shelfOrder'],
    ['coverUrl', 'coverColor'],
    ['spineUrl', 'spineColor'],
    ['price', 'currency'],
  ],
  constrain(fields) {
    const { currentPage, pageCount, shelfId } = fields;
    const isPastEnd = typeof pageCount === 'number' && Number(currentPage) > pageCount;
    // Its place is kept as entered, so a book marked as sold by mistake returns to it.
    const leavesShelf = shelfId !== null && !isShelvable(fields);
    if (!isPastEnd && !leavesShelf) return null;
    return { ...(isPastEnd && { currentPage: pageCount }), ...(leavesShelf && { shelfId: null }) };
  },
};

const addsBook = (source: RecordSource<Entity>, { entity, entityId, set }: Change): boolean =>
  entity === 'book' && set !== undefined && !source.record(entity, entityId);

/** On the server: raises a new book's `addedAt` past all others, so that none can be backdated. */
export class AddedAtOrder implements AdmissionPolicy<Entity, never> {
  /** In epoch milliseconds. */
  constructor(public latestAddedAt: number) {}

  amend(source: RecordSource<Entity>, change: Change): Change {
    if (!addsBook(source, change)) return change;
    const claimed = Date.parse(String(change.set?.addedAt ?? change.at));
    const time = Math.max(Math.min(claimed, Date.parse(change.at)), this.latestAddedAt + 1);
    return { ...change, set: { ...change.set, addedAt: new Date(time).toISOString() } };
  }

  onAdmit(source: RecordSource<Entity>, change: Change): void {
    if (!addsBook(source, change)) return;
    // A book that returns to a restored server keeps its `addedAt`, which may be an early one.
    const addedAt = Date.parse(String(change.set?.addedAt ?? change.at));
    this.latestAddedAt = Math.max(this.latestAddedAt, addedAt);
  }
}

// Who sees and changes each field of a reader's records. A new kind or field needs a place here.

export const ACCESS = {
  shared: { sees: ['owner', 'housemate'], changes: ['owner', 'housemate'] },
  /** Housemates see it, and its owner decides it. */
  shown: { sees: ['owner', 'housemate'], changes: ['owner'] },
  fixed: { sees: ['owner', 'housemate'], changes: [] },
  own: { sees: ['owner'], changes: ['owner'] },
  /** The server works it out for each reader. */
  derived: { sees: [], changes: [] },
};

const TRASH = 'trashedAt autoTrashed';

/** One word stands for all the fields of a kind. */
export const RECORD_ACCESS = {
  room: { shared: `name order ${TRASH}`, own: 'seenAtTrash', derived: 'fromHousemate' },
  bookcase: {
    shared: `roomId name order kind sortedBy ${TRASH}`,
    own: 'seenAtTrash',
    derived: 'fromHousemate',
  },
  shelf: { shared: `bookcaseId label order behindId checkedAt ${TRASH}`, own: 'seenAtTrash' },
  roomObject: { shared: `roomId type x depth ${TRASH}`, own: 'seenAtTrash' },
  book: {
    shared: `title authors translators isbn publisher year language pageCount coverUrl coverColor
      topics series originalTitle edition printedYear pagination format reference shelfId shelfOrder
      packedFrom binding condition signed acquiredOn acquiredFrom price currency copyNote spineShape
      spineUrl spineColor spineDrawn`,
    shown: 'ownerId ownership partedOn partedTo twinClaim',
    fixed: 'addedAt',
    own: `status currentPage tags sourceKey onlyMe showsReading mergedInto seenAtTrash ${TRASH}`,
    derived: 'readBy keptAt ownDetails',
  },
  loan: {
    shared: `bookId borrowerName lentAt dueAt returnedAt state ${TRASH}`,
    own: 'circleId borrowerUserId acceptedAt linkEnded remind seenAtTrash',
  },
  bookPhoto: { shared: `bookId coverUrl createdAt ${TRASH}`, own: 'seenAtTrash' },
  dismissal: 'own',
  read: 'own',
  readingSession: 'own',
  goal: 'own',
  yearGoal: 'own',
  queuedBook: 'own',
  earnedDay: 'own',
  quote: 'own',
  note: 'own',
  review: 'own',
  highlightLog: 'own',
  bookmark: 'own',
  pdfPosition: 'own',
  wishItem: 'own',
  savedFilter: 'own',
  housemate: 'derived',
  housemateWish: 'derived',
};

export function accessTo(entity, field) {
  const kind = RECORD_ACCESS[entity] ?? {};
  if (typeof kind === 'string') return ACCESS[kind];
  return ACCESS[Object.keys(kind).find((name) => kind[name].split(/\s+/).includes(field))];
}

const AT = '2027-01-01T00:00:00.000Z';
const STAMP = `${AT}/00000000-0000-4000-8000-000000000000`;

/** Changes a library as a pull would, also where no device may write. With no `set` it deletes. */
export function pull(library, ...edits) {
  for (const { entity, entityId: id, set } of edits) {
    const held =
      library.record(entity, id)?.fields ?? (entity === 'book' && { addedAt: AT, shelfId: null });
    const state = set ? { fields: { ...held, ...set } } : { fields: {}, deleted: true };
    library.merge([{ entity, id, record: { entity, id, stamps: { '*': STAMP }, ...state } }]);
  }
}

import { SYNC_MODEL } from '@rafta/logic/sync';
import { contentsOf, DETACHED, enteredFields, ownersOf, recordKey } from '@rafta/sync';
import { groupBy, isEqual, minBy } from 'es-toolkit';

/** Fields that fill themselves, or that a rule among siblings corrects. */
const DERIVED =
  /\.(seenAtTrash|autoTrashed|updatedAt)$|^loan\.(state|returnedAt)$|^review\.trashedAt$/;

/** Short texts, of which the later of two simply wins. */
const NAME_FIELDS = ['name', 'label', 'title', 'borrowerName'];

const keyOf = ({ entity, id, entityId = id }) => recordKey(entity, entityId);
const withContents = (library, record) => [record, ...contentsOf(library.model, library, record)];
/** The keys of these records, and the texts in them. */
const namesIn = (records) =>
  records.flatMap((record) => [
    keyOf(record),
    ...['text', ...NAME_FIELDS].flatMap((field) => record.fields[field] || []),
  ]);
/** The server corrects the time of a deletion, so only the fact is compared. */
const comparable = (field, value) => (field === 'trashedAt' ? Boolean(value) : value);

/** A change that lost only its shelf was accepted, so the rest of it must stand. */
export const wholeRefusals = ({ replica }) =>
  replica.queue.refused().filter(({ refused }) => refused !== DETACHED);

/** The edits that none of the others was made in knowledge of. One alone is uncontested. */
const latestOf = (edits) => edits.filter((edit) => !edits.some(({ knew }) => knew.has(edit)));

/**
 * What the reader meant, from what they did and what each device had heard of at the time. It reads
 * no stamp, so it is independent of how the engine merges.
 */
export class Intent {
  private edits = [];
  /** The edits that each device has surely heard of. */
  private knownTo = new Map();
  private knownToServer = new Set();
  private hasRolledBack = false;
  /** Texts that a reader saw and rewrote; and records and texts that one saw and deleted for good. */
  private givenUp = new Set();
  /** Records and texts that spent 30 days in the server's trash. */
  private expired = new Set();

  private knowledgeOf(device) {
    if (!this.knownTo.has(device)) this.knownTo.set(device, new Set());
    return this.knownTo.get(device);
  }

  /** Call before a save. Gives what to call with its changes, if they were stored. */
  saving(device, edits, { isUndo, rewrites }) {
    const { library } = device;
    const known = this.knowledgeOf(device);
    const shown = edits.map(({ entity, entityId }) => {
      const record = library.record(entity, entityId);
      return { record, covers: record ? namesIn(withContents(library, record)) : [] };
    });
    return (changes) => {
      for (const [index, edit] of edits.entries()) {
        const [{ record, covers }, change] = [shown[index], changes[index]];
        if (edit.delete) for (const name of covers) this.givenUp.add(name);
        if (edit.set?.text !== undefined && record)
          this.givenUp.add(rewrites ?? record.fields.text);
        const set = { ...change?.set, ...edit.set };
        const saved = {
          ...edit,
          id: change?.id,
          isNew: change?.isNew,
          isUndo,
          key: keyOf(edit),
          set,
          covers,
          shelfId: record?.fields.shelfId,
          knew: new Set(known),
          isHousekeeping:
            edit.housekeeping &&
            (!isUndo || Object.keys(set).every((name) => /order$/i.test(name))),
        };
        this.edits.push(saved);
        known.add(saved);
      }
    };
  }

  /** Call after a sync that ran to its end. */
  synced(device) {
    const known = this.knowledgeOf(device);
    const refused = wholeRefusals(device).map(({ change }) => change);
    for (const edit of known) {
      const isRefused = refused.some((change) => this.standsFor(change, edit));
      edit.wasRefused ||= isRefused;
      if (!isRefused) this.knownToServer.add(edit);
    }
    for (const edit of this.knownToServer) known.add(edit);
  }

  /** Call when the database is copied. Gives what to call when that copy is put back. */
  copied() {
    const known = [...this.knownToServer];
    return () => {
      this.knownToServer = new Set(known);
      this.hasRolledBack = true;
    };
  }

  /** Call with the server's records, when they have lain unchanged for 30 days. */
  expiring(library) {
    for (const entity of SYNC_MODEL.entities) {
      const records = library.hiddenRows(entity).map(({ id }) => library.record(entity, id));
      for (const name of namesIn(records)) this.expired.add(name);
    }
  }

  /** How the final library departs from what was meant. `refused` are the changes listed as such. */
  violations(library, refused) {
    const isRefused = (edit) => refused.some((change) => this.standsFor(change, edit));
    const accepted = this.edits.filter((edit) => !isRefused(edit));
    return [
      ...this.lostTexts(library, refused),
      ...Object.values(groupBy(accepted, ({ key }) => key)).flatMap((edits) => {
        const [{ entity, entityId, key }] = edits;
        const record = library.record(entity, entityId);
        if (record) {
          const wrong = [...this.historiesOf(edits), ...this.revivedHistoriesOf(edits)].map(
            (history) => this.wrongFields(record, history),
          );
          return [...minBy(wrong, ({ length }) => length), ...this.undeleted(library, record)];
        }
        const isListed = refused.some((change) => keyOf(change) === key);
        if (isListed) return [];
        return this.mayBeGone(key) ? this.lostNames(edits) : `${key} is gone`;
      }),
    ];
  }

  private standsFor(change, edit) {
    return change.id === edit.id || (change.restores && keyOf(change) === edit.key);
  }

  /** Whether a reader took it out of the trash, and nobody has put it back since. */
  private wasRestored(name) {
    const moves = this.edits.filter(({ set }) => 'trashedAt' in set);
    const keys = new Set(moves.filter(({ covers }) => covers.includes(name)).map(({ key }) => key));
    for (const key of this.ownerKeys(name)) keys.add(key);
    const latest = [...keys].flatMap((key) => latestOf(moves.filter((edit) => edit.key === key)));
    return (
      latest.every(({ set }) => set.trashedAt === null) &&
      latest.length > 0 &&
      latest.every(({ covers }) => covers.includes(name))
    );
  }

  /** The record with this key or text, and all that it belongs to. */
  private ownerKeys(name) {
    const edit = this.edits.find(({ key, set }) => key === name || set.text === name);
    if (!edit) return [];
    if (edit.key !== name) return this.ownerKeys(edit.key);
    const owners = SYNC_MODEL.kinds[edit.entity].references
      .filter(({ onDelete }) => onDelete === 'cascade')
      .flatMap(({ entity, field }) => this.ownerKeys(recordKey(entity, edit.set[field])));
    return [name, ...owners];
  }

  private hasExpired(name) {
    return this.expired.has(name) && !this.wasRestored(name);
  }

  private mayBeGone(key) {
    return this.ownerKeys(key).some((each) => this.givenUp.has(each) || this.hasExpired(each));
  }

  private lostTexts(library, refused) {
    const kept = ['note', 'quote', 'review']
      .flatMap((entity) => [...library.rows(entity), ...library.hiddenRows(entity)])
      .concat(refused.map(({ set }) => set ?? {}))
      .map(({ text }) => text);
    return this.edits
      .map(({ set }) => set.text)
      .filter((text) => text && !kept.includes(text))
      .filter((text) => !this.givenUp.has(text) && !this.hasExpired(text))
      .map((text) => `"${text}" is lost`);
  }

  /** A name goes with its record only if the reader who emptied that saw it, or it lay 30 days. */
  private lostNames(edits) {
    return NAME_FIELDS.flatMap((field) => {
      const latest = latestOf(edits.filter(({ set }) => field in set));
      const isExcused = ({ set, isUndo }) =>
        isUndo || this.givenUp.has(set[field]) || this.expired.has(set[field]);
      return latest.some(isExcused) ? [] : latest.map(({ set }) => `"${set[field]}" is lost`);
    });
  }

  /**
   * The edits that may have made a record. Where two devices created one under a derived id and one
   * of those was deleted for good, the other starts afresh.
   */
  private historiesOf(edits) {
    const creations = edits.filter(({ isNew }) => isNew);
    const [{ key }] = edits;
    if (creations.length < 2 || !(this.givenUp.has(key) || this.expired.has(key))) return [edits];
    const builtOn = (edit) =>
      creations.filter((each) => edit === each || edit.knew.has(each)).map(({ id }) => id);
    const without = (gone) => edits.filter((edit) => !isEqual(builtOn(edit), [gone.id]));
    return [edits, ...creations.map(without)];
  }

  /** A restore that meets an emptying brings back its own copy, without what only the emptier had. */
  private revivedHistoriesOf(edits) {
    const covering = this.edits.filter(({ covers }) => covers.includes(edits[0].key));
    return covering
      .filter((edit) => edit.delete)
      .flatMap((emptying) =>
        covering
          .filter((edit) => edit.set.trashedAt === null && !emptying.knew.has(edit))
          .map(({ knew }) => edits.filter((edit) => knew.has(edit) || !emptying.knew.has(edit))),
      );
  }

  /** A field holds its uncontested edit, or else one of those that contest it. */
  private wrongFields(record, edits) {
    const names = new Set(edits.flatMap(({ set }) => Object.keys(set)));
    return [...names].flatMap((field) => {
      const fields = enteredFields(record);
      // Deleting a shelf for good reorders the pile of unplaced books.
      if (DERIVED.test(`${record.entity}.${field}`) || (field === 'shelfOrder' && !fields.shelfId))
        return [];
      const writes = edits.filter(({ set }) => field in set);
      const latest = latestOf(writes.filter(({ isHousekeeping }) => !isHousekeeping));
      const allowed = latest.map(({ set }) => comparable(field, set[field]));
      for (const { isHousekeeping, set, shelfId } of writes) {
        // An order means something only on the shelf that it was made for.
        if (isHousekeeping && (field !== 'shelfOrder' || shelfId === fields.shelfId))
          allowed.push(set[field]);
      }
      const target = SYNC_MODEL.kinds[record.entity].references.find(
        (each) => each.field === field && each.onDelete === 'detach',
      );
      const wasDeleted = (id) =>
        this.ownerKeys(recordKey(target.entity, id)).some(
          (key) => this.givenUp.has(key) || this.expired.has(key),
        );
      if (target && allowed.some(wasDeleted)) allowed.push(null);

      const value = comparable(
        field,
        fields[field] ?? SYNC_MODEL.kinds[record.entity].defaults[field],
      );
      if (allowed.some((each) => isEqual(each, value))) return [];
      return `${keyOf(record)} has ${field} ${JSON.stringify(value)}, not ${JSON.stringify(allowed)}`;
    });
  }

  /** Emptying stands, if the reader knew of all that was done to what they emptied. */
  private undeleted(library, record) {
    // After a rollback the server cannot tell what the reader knew, and keeps it in the trash.
    if (this.hasRolledBack && record.fields.trashedAt) return [];
    const family = [...ownersOf(SYNC_MODEL, library, record), ...withContents(library, record)].map(
      keyOf,
    );
    const stands = (emptying) =>
      withContents(library, record).every((each) => emptying.covers.includes(keyOf(each))) &&
      this.edits
        .filter(({ key }) => family.includes(key) || emptying.covers.includes(key))
        .every((edit) => edit === emptying || (emptying.knew.has(edit) && !edit.wasRefused));
    const isEmptied = this.edits.some(
      (edit) => edit.delete && edit.key === keyOf(record) && stands(edit),
    );
    return isEmptied ? [`${keyOf(record)} is back after it was emptied`] : [];
  }
}

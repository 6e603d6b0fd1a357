export { admitChange, FutureStampLimit, type AdmissionPolicy } from './merge/admitChange';
export { housekeepingIn } from './merge/housekeeping';
export { loadAffectedRecords, type RecordLoader } from './merge/loadAffectedRecords';
export { enteredFields } from './merge/mergeFields';
export { parseChange } from './merge/parseChange';
export { prepareEdits, stampEdits } from './merge/prepareEdits';
export { replayChanges } from './merge/replayChanges';
export { recordFrom, stampedValues, type StampedValues } from './merge/stampedValues';
export { MemoryStore, type Hidden, type RowReader, type RowUpdate } from './records/MemoryStore';
export { defineModel, targetIds, type KindPolicy, type Model } from './records/model';
export { Overlay, recordKey, type Write } from './records/Overlay';
export { contentsOf, isHidden, ownersOf } from './records/ownership';
export { Refusal, RefusedError } from './records/Refusal';
export { detachedFrom } from './records/RowTable';
export {
  fieldStamp,
  latestTime,
  markOf,
  NEVER_SET,
  OTHER_FIELDS,
  parseStamp,
} from './records/stamps';
export { isAutoTrashed, isLive, isTrashed, TRASH_FIELDS } from './records/trashFields';
export type { RecordRef, RecordSource, RecordStore } from './records/types';
export { Replica, type ReplicaOptions } from './replica/Replica';
export { restoredRecord } from './replica/restoring';
export { ForeignReplyError, synchronize, type SyncTransport } from './replica/synchronize';
export type { RefusedChange, WriteQueue } from './replica/WriteQueue';
export { isLiveAfter, purgeEdit, PurgeGuard, restoreEdit, trashEdit } from './trash/edits';
export { listsSeenChanges, seenChanges, unseenWork } from './trash/unseenWork';
export { asCreated, isEditedSinceCreation } from './undo/asCreated';
export { isStepCurrent, planUndo, type UndoPlan } from './undo/planUndo';
export { revisionsOf, type Revision } from './undo/revisions';
export { DETACHED } from './refusals/detachedPart';
export { groupRefusals, MISSING_RECORD_CODES } from './refusals/groupRefusals';
export type { KeyValueStorage, Pause } from './replica/storage';
export { NotLoadedError, readTogether, whenReadable } from './snapshot/NotLoadedError';
export { Snapshot } from './snapshot/Snapshot';
export { rowChanges, SnapshotRows } from './snapshot/SnapshotRows';
export type { SortedTables, TableChanges } from './snapshot/SortedTables';

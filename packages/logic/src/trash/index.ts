export { restoreEdit } from '@rafta/sync';
export { autoTrash, trash } from '../library';
export * from './describe';
export * from './edits';
export * from './items';
export * from './lateWork';

export { pull as GET } from '../../../server/modules/sync/pull';
export { push as POST } from '../../../server/modules/sync/push';
export * from '../../../server/platform/http/otherMethods';

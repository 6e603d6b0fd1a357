export { pull as GET } from '../../../server/sync/pull';
export { push as POST } from '../../../server/sync/push';
export * from '../../../server/http/otherMethods';

export { listNotices as GET } from '../../../server/modules/notices/inbox';
export * from '../../../server/platform/http/otherMethods';

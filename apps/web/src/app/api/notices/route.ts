export { listNotices as GET } from '../../../server/notices/inbox';
export * from '../../../server/http/otherMethods';

export { listNotices as GET } from '../../../server/modules/people/notices/inbox';
export * from '../../../server/platform/http/otherMethods';

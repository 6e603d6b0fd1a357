export { markNoticesSeen as POST } from '../../../../server/notices/inbox';
export * from '../../../../server/http/otherMethods';

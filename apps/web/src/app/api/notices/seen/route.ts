export { markNoticesSeen as POST } from '../../../../server/modules/people/notices/inbox';
export * from '../../../../server/platform/http/otherMethods';

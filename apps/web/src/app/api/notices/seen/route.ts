export { markNoticesSeen as POST } from '../../../../server/modules/notices/inbox';
export * from '../../../../server/platform/http/otherMethods';

export { getStats as GET } from '../../../../server/modules/community/stats';
export * from '../../../../server/platform/http/otherMethods';

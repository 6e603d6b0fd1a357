export { getStats as GET } from '../../../../server/community/stats';
export * from '../../../../server/http/otherMethods';

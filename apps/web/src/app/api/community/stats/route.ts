export { getStats as GET } from '../../../../server/modules/people/community/stats';
export * from '../../../../server/platform/http/otherMethods';

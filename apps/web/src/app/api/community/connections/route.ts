export { listConnections as GET } from '../../../../server/modules/people/community/follows';
export * from '../../../../server/platform/http/otherMethods';

export { listConnections as GET } from '../../../../server/modules/people/community/connections';
export * from '../../../../server/platform/http/otherMethods';

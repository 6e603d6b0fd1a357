export { listConnections as GET } from '../../../../server/community/connections';
export * from '../../../../server/http/otherMethods';

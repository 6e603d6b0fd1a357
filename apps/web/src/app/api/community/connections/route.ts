export { listConnections as GET } from '../../../../server/modules/community/connections';
export * from '../../../../server/platform/http/otherMethods';

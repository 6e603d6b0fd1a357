export { getHealth as GET } from '../../../server/host/health';
export * from '../../../server/platform/http/otherMethods';

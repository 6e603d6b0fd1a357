export { getHealth as GET } from '../../../server/health';
export * from '../../../server/http/otherMethods';

export { listReaders as GET } from '../../../../server/modules/people/community/readers';
export * from '../../../../server/platform/http/otherMethods';

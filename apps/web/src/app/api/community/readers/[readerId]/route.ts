export { getProfile as GET } from '../../../../../server/modules/people/community/readerList';
export * from '../../../../../server/platform/http/otherMethods';

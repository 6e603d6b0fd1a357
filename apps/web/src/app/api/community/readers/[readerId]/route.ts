export { getProfile as GET } from '../../../../../server/modules/community/readerList';
export * from '../../../../../server/platform/http/otherMethods';

export { listReaders as GET } from '../../../../server/community/readerList';
export * from '../../../../server/http/otherMethods';

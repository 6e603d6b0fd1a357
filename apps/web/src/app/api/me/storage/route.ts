export { getStorage as GET } from '../../../../server/modules/storage/handlers';
export * from '../../../../server/platform/http/otherMethods';

export { getShelfPhoto as GET } from '../../../../../server/media/handlers';
export * from '../../../../../server/http/otherMethods';

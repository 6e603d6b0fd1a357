export { getShelfPhoto as GET } from '../../../../../server/modules/media/handlers';
export * from '../../../../../server/platform/http/otherMethods';

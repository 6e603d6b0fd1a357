export { getCover as GET, keepCover as PUT } from '../../../../../server/media/handlers';
export * from '../../../../../server/http/otherMethods';

export { getCover as GET, keepCover as PUT } from '../../../../../server/modules/media/handlers';
export * from '../../../../../server/platform/http/otherMethods';

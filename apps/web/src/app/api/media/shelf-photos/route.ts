export { uploadShelfPhoto as POST } from '../../../../server/modules/media/handlers';
export * from '../../../../server/platform/http/otherMethods';

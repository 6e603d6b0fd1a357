export { uploadShelfPhoto as POST } from '../../../../server/media/handlers';
export * from '../../../../server/http/otherMethods';

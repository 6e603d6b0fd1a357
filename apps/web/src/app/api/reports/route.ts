export { fileReport as POST } from '../../../server/modules/moderation/fileReport';
export * from '../../../server/platform/http/otherMethods';

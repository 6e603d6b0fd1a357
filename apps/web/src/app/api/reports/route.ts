export { fileReport as POST } from '../../../server/moderation/fileReport';
export * from '../../../server/http/otherMethods';

export { fileReport as POST } from '../../../server/modules/people/moderation/fileReport';
export * from '../../../server/platform/http/otherMethods';

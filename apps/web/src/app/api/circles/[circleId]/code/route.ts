export { replaceInviteCode as POST } from '../../../../../server/modules/people/circles/handlers';
export * from '../../../../../server/platform/http/otherMethods';

export { createInvitation as POST } from '../../../../server/modules/household/handlers';
export * from '../../../../server/platform/http/otherMethods';

export { joinCircle as POST } from '../../../../server/modules/circles/handlers';
export * from '../../../../server/platform/http/otherMethods';

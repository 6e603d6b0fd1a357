export { joinCircle as POST } from '../../../../server/circles/handlers';
export * from '../../../../server/http/otherMethods';

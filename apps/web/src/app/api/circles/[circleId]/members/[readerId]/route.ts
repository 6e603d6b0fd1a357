export { removeMember as DELETE } from '../../../../../../server/modules/circles/handlers';
export * from '../../../../../../server/platform/http/otherMethods';

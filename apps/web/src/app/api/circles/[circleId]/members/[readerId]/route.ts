export { removeMember as DELETE } from '../../../../../../server/modules/people/circles/handlers';
export * from '../../../../../../server/platform/http/otherMethods';

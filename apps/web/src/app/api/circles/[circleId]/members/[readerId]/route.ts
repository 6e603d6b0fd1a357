export { removeMember as DELETE } from '../../../../../../server/circles/handlers';
export * from '../../../../../../server/http/otherMethods';

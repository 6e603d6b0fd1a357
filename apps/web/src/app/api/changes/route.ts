export { watchChanges as GET } from '../../../server/modules/changes/handlers';
export * from '../../../server/platform/http/otherMethods';

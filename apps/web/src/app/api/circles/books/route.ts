export { listSharedBooks as GET } from '../../../../server/modules/people/circles/sharedBooks';
export * from '../../../../server/platform/http/otherMethods';

export { listSharedBooks as GET } from '../../../../server/circles/sharedBooks';
export * from '../../../../server/http/otherMethods';

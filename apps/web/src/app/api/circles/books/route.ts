export { listSharedBooks as GET } from '../../../../server/modules/circles/sharedBooks';
export * from '../../../../server/platform/http/otherMethods';

export { registerPush as PUT } from '../../../server/modules/people/notices/pushNotices';
export * from '../../../server/platform/http/otherMethods';

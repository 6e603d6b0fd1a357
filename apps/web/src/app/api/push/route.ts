export { registerPush as PUT } from '../../../server/modules/notices/pushNotices';
export * from '../../../server/platform/http/otherMethods';

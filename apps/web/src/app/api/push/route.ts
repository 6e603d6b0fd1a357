export { registerPush as PUT } from '../../../server/notices/pushNotices';
export * from '../../../server/http/otherMethods';

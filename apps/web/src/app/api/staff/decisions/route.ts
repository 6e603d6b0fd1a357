export { decide as POST } from '../../../../server/modules/moderation/decide';
export * from '../../../../server/platform/http/otherMethods';

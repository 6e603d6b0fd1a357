export { decide as POST } from '../../../../server/moderation/decide';
export * from '../../../../server/http/otherMethods';

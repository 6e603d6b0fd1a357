export { decide as POST } from '../../../../server/modules/people/moderation/decide';
export * from '../../../../server/platform/http/otherMethods';

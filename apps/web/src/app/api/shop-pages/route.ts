export { readShopPage as POST } from '../../../server/modules/shops/handlers';
export * from '../../../server/platform/http/otherMethods';

export { readShopPage as POST } from '../../../server/shops/handlers';
export * from '../../../server/http/otherMethods';

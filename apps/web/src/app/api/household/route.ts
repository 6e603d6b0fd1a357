export { getHousehold as GET } from '../../../server/modules/household/handlers';
export * from '../../../server/platform/http/otherMethods';

export { searchCatalogue as GET } from '../../../../server/modules/catalogue/handlers';
export * from '../../../../server/platform/http/otherMethods';

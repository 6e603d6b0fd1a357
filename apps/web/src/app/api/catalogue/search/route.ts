export { searchCatalogue as GET } from '../../../../server/catalogue/handlers';
export * from '../../../../server/http/otherMethods';

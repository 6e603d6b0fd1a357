export {
  getLibrarian as GET,
  askLibrarian as POST,
} from '../../../server/modules/librarian/handlers';
export * from '../../../server/platform/http/otherMethods';

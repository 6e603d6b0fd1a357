export { listCircles as GET, createCircle as POST } from '../../../server/circles/handlers';
export * from '../../../server/http/otherMethods';

export { updateCircle as PATCH } from '../../../../server/circles/handlers';
export * from '../../../../server/http/otherMethods';

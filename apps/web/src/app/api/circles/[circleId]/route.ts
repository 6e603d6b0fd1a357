export { updateCircle as PATCH } from '../../../../server/modules/people/circles/handlers';
export * from '../../../../server/platform/http/otherMethods';

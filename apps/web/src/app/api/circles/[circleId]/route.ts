export { updateCircle as PATCH } from '../../../../server/modules/circles/handlers';
export * from '../../../../server/platform/http/otherMethods';

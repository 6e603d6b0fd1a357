export { removeHousemate as DELETE } from '../../../../../server/modules/household/handlers';
export * from '../../../../../server/platform/http/otherMethods';

export * from './entitlement';
export * from './openBooks';

export * from './BookQuota';
export * from './entitlement';
export * from './openBooks';
export * from './owners';

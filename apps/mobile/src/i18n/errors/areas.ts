export * as account from './account';
export * as catalogue from './catalogue';
export * as core from './core';
export * as device from './device';
export * as librarian from './librarian';
export * as people from './people';
export * as sync from './sync';
export * as transfer from './transfer';

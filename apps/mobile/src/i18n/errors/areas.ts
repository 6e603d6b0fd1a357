export * as core from './core';
export * as device from './device';
export * as sync from './sync';

export * from './account';
export * from './endpoint';
export * from './change';
export * from './errors';
export * as field from './fields';
export { APP_LANGUAGES, MAX_PAGE, type AppLanguage } from './fields';
export * from './limits';
export * from './records';
export * from './people';

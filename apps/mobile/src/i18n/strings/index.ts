export * as common from './common';
export * as photos from './photos';
export * as shell from './shell';

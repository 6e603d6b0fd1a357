export * from './geometry';
export * from './judgePhoto';
export * from './pixels';

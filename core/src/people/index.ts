export * from './accounts';
export * from './businesses';
export * from './fields';
export * from './mail';
export * from './notifications';
export * from './team';

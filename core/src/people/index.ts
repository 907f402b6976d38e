export * from './accounts';
export * from './businesses';
export * from './fields';
export * from './notifications';
export * from './team';

export * from './accounts';
export * from './businesses';
export * from './notifications';

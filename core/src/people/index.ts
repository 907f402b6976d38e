export * from './accounts';
export * from './businesses';

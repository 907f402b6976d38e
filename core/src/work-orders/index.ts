export * from './states';
export * from './work-orders';

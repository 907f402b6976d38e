export * from './accounts';
export * from './cash-book';
export * from './journal';
export * from './month-end';
export * from './xero';

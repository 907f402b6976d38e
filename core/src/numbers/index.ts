export * from './currencies';
export * from './decimals';
export * from './money';
export * from './totals';
export * from './typed-numbers';

export * from './currencies';
export * from './decimals';
export * from './money';
export * from './shares';
export * from './totals';
export * from './typed-numbers';

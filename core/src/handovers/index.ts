export * from './handovers';
export * from './seal';
export * from './signature';

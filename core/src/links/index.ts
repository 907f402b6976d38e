export * from './addresses';
export * from './links';

export * from './average';

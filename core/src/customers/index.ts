export * from './customers';
export * from './names';

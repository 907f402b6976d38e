export * from './customers';
export * from './names';
export * from './import';

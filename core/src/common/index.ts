export * from './days';
export * from './errors';
export * from './health';
export * from './limits';
export * from './paging';
export * from './permissions';
export * from './text';
export * from './writes';

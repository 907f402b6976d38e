export * from './average';
export * from './rater-name';
export * from './ratings';
export * from './track-record';

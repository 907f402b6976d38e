export * from './ChoiceFields';
export * from './MoreFields';
export * from './NumberFields';
export * from './TextFields';
export * from './use-request-form';
export * from './YardForm';
export * from './YardLinesField';

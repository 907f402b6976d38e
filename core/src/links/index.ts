export * from './addresses';
export type { CustomerMail } from './letter';
export * from './links';
export * from './mailing';
export * from './mails';
export * from './page';

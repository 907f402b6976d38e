export const NOTIFICATION_KINDS = [
  'rental',
  'invoice',
  'payment',
  'workOrder',
  'rating',
  'maintenance',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

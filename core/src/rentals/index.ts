export * from './bookings';
export * from './listings';
export * from './meter-request';
export * from './pricing';
export * from './rentals';
export * from './states';

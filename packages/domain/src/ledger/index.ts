export * from './balancing.ts';
export * from './duplicates.ts';
export * from './endTime.ts';
export * from './entry.ts';
export * from './participants.ts';
export * from './results.ts';
export * from './totals.ts';

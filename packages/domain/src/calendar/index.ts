export * from './calendarDates.ts';
export * from './seasons.ts';

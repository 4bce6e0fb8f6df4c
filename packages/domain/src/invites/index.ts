export * from './inviteCodes.ts';

export * from './currency.ts';
export * from './formatMoney.ts';
export * from './parseAmount.ts';

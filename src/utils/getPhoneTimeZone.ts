export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

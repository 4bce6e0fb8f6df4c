import type { ImportColumnRole } from '../../store/api/generated/imports';

const REPEATABLE_ROLES: ImportColumnRole[] = [
  'buyIn',
  'cashOut',
  'playerNet',
  'dateNet',
  'ignored',
];

/** Gives `role` to one column. A role that only one column can have is taken from any other. */
export function assignColumnRole(
  roles: ImportColumnRole[],
  columnIndex: number,
  role: ImportColumnRole,
): ImportColumnRole[] {
  const isExclusive = !REPEATABLE_ROLES.includes(role);
  return roles.map((currentRole, index) => {
    if (index === columnIndex) {
      return role;
    }
    return isExclusive && currentRole === role ? 'ignored' : currentRole;
  });
}

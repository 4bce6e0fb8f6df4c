import {
  MAX_DISPLAY_NAME_LENGTH,
  normalizeDisplayName,
} from '@homefelt/domain';

export function truncateName(
  name: string,
  maxLength = MAX_DISPLAY_NAME_LENGTH,
): string {
  return [...name].slice(0, maxLength).join('').trim();
}

/** Hands out names that fit a guest and differ from each other: "Nit", then "Nit 2". */
export class NameAllocator {
  private readonly takenNames: Set<string>;

  constructor(reservedNames: string[] = []) {
    this.takenNames = new Set(reservedNames.map(normalizeDisplayName));
  }

  allocateName(preferredName: string): string {
    let name = truncateName(preferredName);
    for (
      let number = 2;
      this.takenNames.has(normalizeDisplayName(name));
      number++
    ) {
      const suffix = ` ${number}`;
      name =
        truncateName(preferredName, MAX_DISPLAY_NAME_LENGTH - suffix.length) +
        suffix;
    }
    this.takenNames.add(normalizeDisplayName(name));
    return name;
  }
}

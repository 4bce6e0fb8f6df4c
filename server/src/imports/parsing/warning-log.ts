const MAX_QUOTED_LENGTH = 30;

export interface ImportWarning {
  rowNumber: number;
  message: string;
  /** True when results were left out, and false for a remark on how a row was read. */
  isLeftOut: boolean;
}

/** `message` is shown to the user. */
export class UnreadableCellError extends Error {
  constructor(
    readonly rowNumber: number,
    message: string,
  ) {
    super(message);
  }
}

export function quoteCell(cellText: string): string {
  return cellText.length > MAX_QUOTED_LENGTH
    ? `“${cellText.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${cellText}”`;
}

export class WarningLog {
  /** A row of a file can be read once for each date, and reports each finding once. */
  private readonly warningsByKey = new Map<string, ImportWarning>();

  addRemark(rowNumber: number, message: string): void {
    this.addWarning({ rowNumber, message, isLeftOut: false });
  }

  addOmission(rowNumber: number, message: string): void {
    this.addWarning({ rowNumber, message, isLeftOut: true });
  }

  /** Returns the value of `read`. If it meets an unreadable cell, logs that and returns null. */
  tryRead<Value>(read: () => Value): Value | null {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof UnreadableCellError)) {
        throw error;
      }
      this.addOmission(error.rowNumber, error.message);
      return null;
    }
  }

  /** Left-out rows come first, and each kind is in row order. */
  listWarnings(): ImportWarning[] {
    return [...this.warningsByKey.values()].sort(
      (first, second) =>
        Number(second.isLeftOut) - Number(first.isLeftOut) ||
        first.rowNumber - second.rowNumber,
    );
  }

  private addWarning(warning: ImportWarning): void {
    this.warningsByKey.set(`${warning.rowNumber} ${warning.message}`, warning);
  }
}

export interface Settings {
  newPerDay: number;
  targetRetention: number;
  dayStartHour: number;
  haptics: boolean;
  contentVersion: number;
}

export const DEFAULT_SETTINGS: Settings = {
  newPerDay: 10,
  targetRetention: 0.9,
  dayStartHour: 4,
  haptics: true,
  contentVersion: 0,
};

export const NEW_PER_DAY = { least: 0, most: 50 };
export const RETENTION_PERCENT = { least: 80, most: 95 };
export const DAY_START_HOUR = { least: 0, most: 6 };

type Limits = typeof NEW_PER_DAY;

export const RESET_WORD = 'RESET';

export function valuesWithin({ least, most }: Limits): number[] {
  return Array.from({ length: most - least + 1 }, (_, index) => least + index);
}

/** Why these settings cannot be used, or null if they can. */
export function settingsProblem({
  newPerDay,
  targetRetention,
  dayStartHour,
}: Settings): string | null {
  if (!valuesWithin(NEW_PER_DAY).includes(newPerDay)) {
    return `New cards per day must be a whole number from ${NEW_PER_DAY.least} to ${NEW_PER_DAY.most}.`;
  }
  if (!valuesWithin(RETENTION_PERCENT).some((value) => value / 100 === targetRetention)) {
    return `Target retention must be from ${RETENTION_PERCENT.least}% to ${RETENTION_PERCENT.most}%.`;
  }
  if (!valuesWithin(DAY_START_HOUR).includes(dayStartHour)) {
    return `Day start hour must be from ${DAY_START_HOUR.least} to ${DAY_START_HOUR.most}.`;
  }
  return null;
}

/** NaN unless the text is digits alone; `Number` would also take "", "1e1" and "0x10". */
export function parseWholeNumber(typed: string): number {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isResetWord(typed: string): boolean {
  return typed.trim().toUpperCase() === RESET_WORD;
}

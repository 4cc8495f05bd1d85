const MEGABYTE = 1024 * 1024;

/** What the editors accept. Amounts are in major units, text in code points. */
export const ENTRY_LIMITS = {
  amount: 10_000_000,
  periodAmount: 10_000_000_000,
  dispatchCount: 200,
  tripCount: 500,
  passengers: 20,
  breakMinutes: 1440,
  distance: 5000,
  longText: 2000,
  shortText: 200,
};

export const SEARCH_HISTORY_SIZE = 30;

// Android's AsyncStorage saves a value over about 2 MB and then cannot read it.
export const MAX_PART_BYTES = MEGABYTE;
export const MAX_BACKUP_BYTES = 64 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 128 * MEGABYTE;

export const FARE_SOURCES = ['hail', 'dispatch', 'stand', 'app', 'reservation', 'other'];
export const EXPENSE_CATEGORIES = ['fuel', 'tolls', 'lease', 'fees', 'upkeep', 'other'];
export const THEME_CHOICES = ['system', 'light', 'dark'];
export const TRACKABLES = ['expenses', 'tips', 'breaks', 'tripCount', 'distance'];
export const DISTANCE_UNITS = ['km', 'mi'];
export const TIER_MODES = ['marginal', 'whole'];

/** What a planned day shows as. A rest day is stored as a day off with a flag. */
export const DAY_MARKS = ['work', 'rest', 'off'];

/** Sunday first, as weekdays are stored. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

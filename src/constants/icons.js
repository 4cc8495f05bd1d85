export const FARE_SOURCE_ICONS = {
  hail: 'hail',
  dispatch: 'radio-handheld',
  stand: 'taxi',
  app: 'cellphone',
  reservation: 'calendar-clock',
  other: 'dots-horizontal',
};

export const EXPENSE_ICONS = {
  fuel: 'gas-station',
  tolls: 'highway',
  lease: 'car-key',
  fees: 'receipt-text-outline',
  upkeep: 'wrench',
  other: 'dots-horizontal',
};

/** Each mark has a shape as well as a colour. */
export const MARK_LOOKS = {
  work: { icon: 'taxi', tone: 'secondary' },
  rest: { icon: 'weather-night', tone: 'onSurfaceVariant' },
  off: { icon: 'home-heart', tone: 'tertiary' },
  running: { icon: 'steering', tone: 'primary' },
};

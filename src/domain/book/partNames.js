// The book is stored, and can be damaged, a part at a time: "settings", or "trips.2027-03".
export const partName = (collection, month) => `${collection}.${month}`;

export function describePart(part) {
  const [collection, month] = part.split('.');
  return { collection, month };
}

const literally = (words) => words.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** Matches a name that begins with these whole words: "¥5" does not match "¥5,000". */
export const startingWith = (words) => new RegExp(`^${literally(words)}(,? |$)`);

/** Matches the cell of a day such as "March 22", whatever the day holds. */
export const day = (monthAndDay) => new RegExp(`^\\w+day, ${monthAndDay}, `);

// On iOS, a kill can lose a key whose value is shrinking to 1,024 characters or fewer.
export const paddedJson = (value) => JSON.stringify(value).padEnd(1025);

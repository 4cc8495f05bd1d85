import fc from 'fast-check';

/** Checks a property on seeded inputs, so that a failure repeats. */
export const forAll = (arbitraries, check, numRuns = 200) =>
  fc.assert(
    fc.property(...arbitraries, (...values) => {
      check(...values);
    }),
    { seed: 20270316, numRuns },
  );

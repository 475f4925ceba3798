import fc from 'fast-check';

const SEED = 20270202;

/** fc.assert with a fixed seed, so that every run checks the same inputs. */
export const assertProperty = (property, numRuns = 300) =>
  fc.assert(property, { seed: SEED, numRuns });

import fc from 'fast-check';

// A fixed seed makes every property test deterministic.
fc.configureGlobal({ seed: 20_270_108 });

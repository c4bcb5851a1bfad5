import fc from 'fast-check';

// A fixed seed keeps the suite repeatable. Set TEST_SEED to explore other inputs.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2026) });

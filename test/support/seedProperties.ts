import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270101, numRuns: 100 });

// The worker's entry when the converter runs from source: a worker thread does not inherit its
// parent's TypeScript loader. In a functions bundle, this name holds the compiled worker.
import { require } from 'tsx/cjs/api';

require('./worker/main.ts', import.meta.url);

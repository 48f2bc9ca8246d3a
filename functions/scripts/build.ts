import { fileURLToPath } from 'node:url';
import { bundleFunctions } from './bundle';

await bundleFunctions(fileURLToPath(new URL('../dist', import.meta.url)));

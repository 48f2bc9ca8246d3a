import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { systemScheduler } from '@nearside/link';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../test/temporary-directory';
import { createFileLogger, MAX_LOG_BYTES } from './file-logger';

test('the log never exceeds two files of the maximum size', () => {
  const directory = createTemporaryDirectory();
  const logger = createFileLogger(directory, systemScheduler);
  for (let index = 0; index < 1000; index += 1) logger.log('x'.repeat(1000));
  const sizes = readdirSync(directory).map((name) => statSync(join(directory, name)).size);
  expect(sizes).toHaveLength(2);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_LOG_BYTES);
});

import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isFinalStatus, type TransferJob } from '@nearside/link/transfer';

export type Direction = TransferJob['direction'];

const SOURCE_NAME = /^(batch\d+-\d+)(?: \(\d+\))?\.bin$/;

export const listNames = (directory: string) =>
  existsSync(directory) ? readdirSync(directory) : [];

/** Compares the received files with their sources, and with what each device reports. */
export class FileLedger {
  private readonly sourceDirectory: string;
  private readonly batches: { direction: Direction; names: string[] }[] = [];

  constructor(
    directory: string,
    private readonly outputDirectories: Record<Direction, string>,
  ) {
    this.sourceDirectory = join(directory, 'sources');
    mkdirSync(this.sourceDirectory, { recursive: true });
  }

  /** Writes one file of random bytes for each size, and returns their paths. */
  createBatch(direction: Direction, sizes: number[]): string[] {
    const names = sizes.map((_, index) => `batch${this.batches.length}-${index}.bin`);
    this.batches.push({ direction, names });
    return names.map((name, index) => {
      const path = join(this.sourceDirectory, name);
      writeFileSync(path, randomBytes(sizes[index]!));
      return path;
    });
  }

  /** Holds at any moment: a file under its final name equals its source. */
  listCorruptFiles(): string[] {
    return Object.values(this.outputDirectories).flatMap((directory) =>
      listNames(directory).flatMap((name) => {
        const stem = SOURCE_NAME.exec(name)?.[1];
        if (!stem) return [];
        const source = readFileSync(join(this.sourceDirectory, `${stem}.bin`));
        return readFileSync(join(directory, name)).equals(source)
          ? []
          : [`${name} differs from its source`];
      }),
    );
  }

  /** Holds once the devices have converged. */
  listViolations(phoneJobs: TransferJob[], desktopJobs: TransferJob[]): string[] {
    const leftovers = Object.values(this.outputDirectories)
      .flatMap(listNames)
      .filter((name) => !SOURCE_NAME.test(name));
    const violations = [
      ...this.listCorruptFiles(),
      ...leftovers.map((name) => `${name} was left behind`),
    ];
    for (const { direction, names } of this.batches) {
      const [phoneJob, desktopJob] = [phoneJobs, desktopJobs].map((jobs) =>
        jobs.find(({ name }) => name === names[0]),
      );
      const [sender, receiver] =
        direction === 'toPc' ? [phoneJob, desktopJob] : [desktopJob, phoneJob];
      const savedNames = listNames(this.outputDirectories[direction]);
      const describeJob = (job?: TransferJob) => (job ? `${job.status} (${job.error})` : 'unknown');
      const description = `${names[0]} ${direction} is ${describeJob(sender)} on its sender and ${describeJob(receiver)} on its receiver`;
      const statuses = [sender, receiver].flatMap((job) => job?.status ?? []);
      if (!statuses.every(isFinalStatus)) violations.push(`${description}: unfinished`);
      if (statuses.includes('done') && !names.every((name) => savedNames.includes(name))) {
        violations.push(`${description}: a file is missing`);
      }
      if (statuses.includes('done') && statuses.some((status) => status !== 'done')) {
        violations.push(`${description}: the devices disagree`);
      }
    }
    return violations;
  }
}

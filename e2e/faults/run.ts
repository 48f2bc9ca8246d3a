import { runSchedule } from './run-schedule';
import { Command } from 'commander';

const PROGRESS_INTERVAL = 20;

const { count, seed } = new Command('npm run test:faults --')
  .description('Runs seeded fault schedules on the phone runtime and the companion.')
  .option('--count <number>', 'how many schedules to run', Number, 1000)
  .option('--seed <number>', 'the seed of the first schedule; each next one adds 1', Number, 1)
  .parse()
  .opts<{ count: number; seed: number }>();

const totals = { kills: 0, sentTexts: 0, jobs: {} as Record<string, number> };
let failedCount = 0;
for (let index = 0; index < count; index++) {
  const { schedule, violations, statistics } = await runSchedule(seed + index);
  totals.kills += statistics?.killCount ?? 0;
  totals.sentTexts += statistics?.sentTextCount ?? 0;
  for (const outcome of statistics?.jobOutcomes ?? [])
    totals.jobs[outcome] = (totals.jobs[outcome] ?? 0) + 1;
  if (count === 1) for (const action of schedule) console.log(JSON.stringify(action));
  for (const violation of violations) console.log(`seed ${seed + index}: ${violation}`);
  if (violations.length > 0) failedCount++;
  if ((index + 1) % PROGRESS_INTERVAL === 0) console.log(`${index + 1} of ${count} schedules run`);
}
console.log(`${count - failedCount} of ${count} schedules passed`, totals);
process.exit(failedCount > 0 ? 1 : 0);

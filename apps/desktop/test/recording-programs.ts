/** A `Programs` that records each call in `calls` and starts nothing. */
export function createRecordingPrograms() {
  const calls = [];
  const recordCall = async (command, args, environment = {}) => {
    calls.push({ command, args, input: JSON.parse(environment.NEARSIDE_INPUT ?? 'null') });
  };
  return { calls, run: recordCall, launch: recordCall };
}

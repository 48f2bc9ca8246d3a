import { getErrorText } from '@nearside/protocol';
import { type CommandContext, defineCommand } from '../command';
import { CliError } from '../errors';

export const sendTextCommand = defineCommand({
  name: 'send-text',
  description: 'Send a text and wait for its outcome. It waits up to 10 minutes for the phone',
  configure: (command) =>
    command
      .requiredOption('--to <number>', 'the recipient, in any usual format')
      .requiredOption('--body <text>', 'the text, up to 1,600 characters'),
  async run({ api, options, selectPhone, print }: CommandContext<{ to: string; body: string }>) {
    const { pairingId } = await selectPhone();
    const { id, to } = await api.messages.send.mutate({
      pairingId,
      to: [options.to],
      body: options.body,
    });
    const { status, error } = await api.messages.waitForOutcome.query({ pairingId, id });

    const reason = error ? `: ${getErrorText(error)}` : '';
    if (status === 'failed') throw new CliError(`Not sent${reason}`, error ?? status);
    if (status === 'unconfirmed') {
      throw new CliError(
        `Not confirmed${reason}. Check the phone before you send it again`,
        status,
      );
    }
    print({ id, to: to.join(), status }, [`Sent to ${to.join()}`]);
  },
});

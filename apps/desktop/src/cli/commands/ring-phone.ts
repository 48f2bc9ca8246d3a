import { type CommandContext, defineCommand } from '../command';

export const ringPhoneCommand = defineCommand({
  name: 'ring-phone',
  description: 'Ring the phone at full volume for 2 minutes, even when it is silenced',
  configure: (command) => command.option('--stop', 'stop the ringing instead'),
  async run({ api, options, selectPhone, print }: CommandContext<{ stop?: boolean }>) {
    const { pairingId, name } = await selectPhone();
    if (options.stop) {
      await api.ring.stop.mutate({ pairingId });
      print({ isRinging: false }, [`${name} is not ringing`]);
    } else {
      await api.ring.start.mutate({ pairingId });
      print({ isRinging: true }, [`${name} is ringing. Stop it with ring-phone --stop`]);
    }
  },
});

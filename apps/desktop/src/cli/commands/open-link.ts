import { defineCommand, type CommandContext } from '../command';

export const openLinkCommand = defineCommand({
  name: 'open-link',
  description: 'Send a link to the phone, where one tap opens it',
  configure: (command) => command.argument('<url>', 'an http or https address'),
  async run({ api, args: [address = ''], selectPhone, print }: CommandContext) {
    const { pairingId, name } = await selectPhone();
    const { url } = await api.links.send.mutate({ pairingId, address });
    print({ url, status: 'sent' }, [`Sent to ${name}. Tap it there to open ${url}`]);
  },
});

import type { Discovery } from '@nearside/link';
import { MDNS_SERVICE_TYPE } from '@nearside/protocol';
import { NearsideDiscovery } from '../../../modules/nearside-discovery';

/** Such an address needs a zone, which OkHttp does not accept in a URL. */
const LINK_LOCAL_IPV6 = /^fe[89ab][\da-f]:/i;

export function createDiscovery(): Discovery {
  return {
    browse(onEndpoint) {
      const subscription = NearsideDiscovery.addListener(
        'onServiceResolved',
        ({ addresses, port }) => {
          for (const address of addresses) {
            if (!LINK_LOCAL_IPV6.test(address)) onEndpoint({ address, port });
          }
        },
      );
      // Android reports a service once per browse, so each new listener restarts it.
      NearsideDiscovery.start(`_${MDNS_SERVICE_TYPE}._tcp`);
      return () => {
        subscription.remove();
        if (NearsideDiscovery.listenerCount('onServiceResolved') === 0) NearsideDiscovery.stop();
      };
    },
  };
}

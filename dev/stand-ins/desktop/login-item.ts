import type { LoginItem } from '@nearside/desktop/src/main/os/types';

export function createLoginItemStandIn(): LoginItem {
  let isEnabled = false;
  return {
    isEnabled: async () => isEnabled,
    async setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
  };
}

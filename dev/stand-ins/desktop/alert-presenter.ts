import type { AlertPresenter, NativeAlert } from '@nearside/desktop/src/main/os/types';

export function createAlertPresenterStandIn() {
  /** Every alert so far, including replacements. */
  const shown: NativeAlert[] = [];
  const visible = new Map<string, NativeAlert>();

  const presenter: AlertPresenter = {
    async show(alert) {
      shown.push(alert);
      visible.set(alert.key, alert);
    },
    close: async (key) => void visible.delete(key),
    stop: () => visible.clear(),
  };

  return { ...presenter, shown, listVisible: () => [...visible.values()] };
}

import { createStore } from 'zustand/vanilla';

export function createDoNotDisturbStandIn() {
  const store = createStore(() => ({ isOn: false }));
  return {
    store,
    isOn: () => store.getState().isOn,
    setOn: (isOn: boolean) => store.setState({ isOn }),
  };
}

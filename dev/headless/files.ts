import type { HeadlessBehavior } from './behavior';

/** Taps Save for each offer. */
export const filesBehavior: HeadlessBehavior = {
  afterStart({ runtime }) {
    const { offers } = runtime.features.files;
    const acceptOffer = () => offers.getState().offers[0]?.accept();
    offers.subscribe(acceptOffer);
    acceptOffer();
  },
};

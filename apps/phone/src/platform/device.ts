export interface Device {
  /** The name that the user gave the phone. */
  name: string;
  /** `Build.MODEL`. */
  model: string;
  appVersion: string;
  /** ISO 3166-1 alpha-2 code in upper case, from the SIM, else the network or the locale. */
  getRegion(): string | null;
}

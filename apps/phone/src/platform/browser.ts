export interface Browser {
  /** Opens `url` in the app that handles it. Needs the foreground. Rejects with `no_browser`. */
  openUrl(url: string): Promise<void>;
}

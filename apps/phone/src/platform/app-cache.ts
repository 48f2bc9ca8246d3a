/** Where libraries leave copies of content: decoded photos, picked files, a received clip. */
export interface AppCache {
  clear(): Promise<void>;
}

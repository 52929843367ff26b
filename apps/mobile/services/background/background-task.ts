/** Work that the operating system runs at times of its choosing while the app is in the background or not running. */
export interface BackgroundTask {
  /** Must be called while the bundle loads: the system can run the task without mounting any component. */
  define: (handler: () => Promise<void>) => void;
  /** The setting persists across restarts of the app and of the phone. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

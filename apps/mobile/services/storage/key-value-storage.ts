/**
 * The part of AsyncStorage that the app uses. Operations take effect in the order in which they are called.
 * Android stores 6 MB in all and cannot read a value over 2 MB. The largest value, the timetable, is about 0.25 MB.
 */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

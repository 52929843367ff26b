/** Returns the current time in Unix milliseconds. Production passes `Date.now`; replays and tests pass their own. */
export type Clock = () => number;

export interface Clock {
  /** Wall-clock epoch milliseconds, which the user can change. */
  getNowMs(): number;
  /** Monotonic milliseconds, comparable only within one process. */
  getMonotonicMs(): number;
  uses24HourFormat(): boolean;
}

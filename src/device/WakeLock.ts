/** Keeps the screen on during a long task. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

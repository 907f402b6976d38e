declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
  export function waitForLockSync(fd: number, options: { shared: boolean }): void;
}

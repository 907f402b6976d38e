// On a phone the app's files are installed with it, and the system erases none of its data.

export function keepAppFiles(): void {}

export function askForLastingStorage(): void {}

export const useHasUpgrade = (): boolean => false;

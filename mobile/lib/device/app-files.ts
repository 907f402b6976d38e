/** On a phone the app's files are installed with it. */
export function keepAppFiles(): void {}

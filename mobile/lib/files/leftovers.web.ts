// A browser hands files straight to its downloads, which are out of the app's reach.
export async function eraseLeftovers(): Promise<void> {}

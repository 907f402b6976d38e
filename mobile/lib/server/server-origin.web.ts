// The server that holds the API also serves the web build.
export const SERVER_ORIGIN: string = window.location.origin;

/** The server that serves the page also serves the API. */
export const defaultServerUrl: string | undefined = window.location.origin;

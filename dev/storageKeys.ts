/** In a browser, this `localStorage` item overrides the sync server's address. */
export const SERVER_URL_STORAGE_KEY = "dev.serverUrl";

/** The browser's stand-in for secure storage keeps its items in `localStorage` under this prefix. */
export const SECURE_STORAGE_PREFIX = "dev.secure.";

// These differ from the ports of `npm run dev`, so that both can run at once.
export const API_URL = 'http://127.0.0.1:18080';
export const APP_URL = 'http://127.0.0.1:18082';

/** Dropped and created at the start of each run, which only its owning role can do. */
export const DATABASE_NAME = process.env.E2E_DATABASE_NAME ?? 'pawhail_e2e';

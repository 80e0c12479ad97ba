// These differ from the ports of `npm run dev`, so that both can run at once.
export const API_URL = 'http://127.0.0.1:18080';
export const APP_URL = 'http://127.0.0.1:18082';

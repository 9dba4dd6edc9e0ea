// These ports differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = 8180;
export const METRO_PORT = 8181;
export const PREVIEW_PORT = 8182;
export const SMTP_PORT = 8183;

export const API_URL = `http://localhost:${API_PORT}`;
export const METRO_URL = `http://localhost:${METRO_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const APP_PORT = 8091;
export const BACKEND_PORT = 8791;
export const APP_ORIGIN = `http://localhost:${APP_PORT}`;
export const BACKEND_ORIGIN = `http://localhost:${BACKEND_PORT}`;

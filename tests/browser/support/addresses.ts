/** Runs with different TEST_PORTs share no port or folder, so they can go side by side. */
export const APP_PORT = Number(process.env.TEST_PORT ?? 4170);
export const APP_URL = `http://localhost:${APP_PORT}`;
export const TEST_BUILD_FOLDER = `dist/test-${APP_PORT}`;
export const TEST_OUTPUT_FOLDER = `test-results/${APP_PORT}`;

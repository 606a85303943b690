// The web build may call only its own server, so its crashes go to the browser's console.
export function startCrashReports(): void {}

export const reportCrash = (error: unknown): void => console.error(error);

/** A browser keeps no copy of a report. */
export function clearReportFolder(): void {}

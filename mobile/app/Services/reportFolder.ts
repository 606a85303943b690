import { Directory, Paths } from 'expo-file-system';

/** A PDF stays here after it is shared, since the receiving app may read it later. */
export const reportFolder = (): Directory => new Directory(Paths.cache, 'reports');

export function clearReportFolder(): void {
  const folder = reportFolder();
  if (folder.exists) folder.delete();
}

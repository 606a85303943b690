import { PAGE_MARGIN } from '@planner/core/report/paper';
import type { Report } from '@planner/core/report/report';
import { reportHtml } from '@planner/core/report/reportHtml';
import { Directory, File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { reportFolder } from './reportFolder';

/** `handedOver` means that a system sheet took the report, and tells the user the rest itself. */
export type ReportOutcome = 'saved' | 'handedOver' | 'cancelled';

const PDF = 'application/pdf';

/** How closing iOS's Files sheet, Android's folder picker and iOS's print sheet each reject. */
const CANCEL_CODES = ['CANCELLED', 'ERR_PICKER_CANCELLED', 'ERR_PRINT_INCOMPLETE'];

function asCancelled(error: unknown): ReportOutcome {
  if (CANCEL_CODES.includes((error as { code?: string }).code ?? '')) return 'cancelled';
  throw error;
}

async function writePdf(report: Report): Promise<File> {
  const { uri } = await printToFileAsync({
    ...report.paper,
    // iOS takes page margins from this option, and Android from the page's own CSS.
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
    html: reportHtml(report, Platform.OS === 'ios' ? 0 : PAGE_MARGIN),
    textZoom: 100,
  });
  // expo-print names its file with a random id, which is what the receiver would see.
  const folder = reportFolder();
  folder.create({ idempotent: true });
  const named = new File(folder, report.fileName);
  await new File(uri).move(named, { overwrite: true });
  return named;
}

async function saveInChosenPlace(file: File): Promise<ReportOutcome> {
  if (Platform.OS === 'ios') {
    await Share.open({ url: file.uri, type: PDF, saveToFiles: true });
  } else {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(file.name, PDF).write(await file.bytes());
  }
  return 'saved';
}

export async function saveReport(report: Report): Promise<ReportOutcome> {
  return saveInChosenPlace(await writePdf(report)).catch(asCancelled);
}

export async function shareReport(report: Report): Promise<ReportOutcome> {
  const { uri } = await writePdf(report);
  const title = `${report.title} · ${report.period}`;
  const { success } = await Share.open({
    url: uri,
    type: PDF,
    subject: title,
    failOnCancel: false,
  });
  return success ? 'handedOver' : 'cancelled';
}

export async function printReport(report: Report): Promise<ReportOutcome> {
  const { uri } = await writePdf(report);
  return printAsync({ uri }).then(() => 'handedOver', asCancelled);
}

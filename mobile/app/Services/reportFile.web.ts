import type { Report } from '@planner/core/report/report';
import { reportHtml } from '@planner/core/report/reportHtml';

import type { ReportOutcome } from './reportFile';

/** Long enough for any browser to have begun the download. */
const DOWNLOAD_LINK_MS = 60_000;

async function writePdf(report: Report): Promise<File> {
  const { drawReport } = await import('./reportPdf/drawReport');
  const bytes = new Uint8Array(await drawReport(report));
  return new File([bytes], report.fileName, { type: 'application/pdf' });
}

function download(file: File): ReportOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LINK_MS);
  return 'saved';
}

export const saveReport = async (report: Report): Promise<ReportOutcome> =>
  download(await writePdf(report));

/** Many desktop browsers have no share sheet. There the file is saved, to be attached by hand. */
export async function shareReport(report: Report): Promise<ReportOutcome> {
  const file = await writePdf(report);
  const shared = { files: [file], title: `${report.title} · ${report.period}` };
  if (!navigator.canShare?.(shared)) return download(file);
  return navigator.share(shared).then(
    () => 'handedOver',
    (error: Error) => (error.name === 'AbortError' ? 'cancelled' : download(file)),
  );
}

let printFrame: HTMLIFrameElement | undefined;

/** Prints the phone's HTML, because mobile browsers cannot print a PDF from a frame. */
export async function printReport(report: Report): Promise<ReportOutcome> {
  printFrame?.remove();
  const frame = (printFrame = document.createElement('iframe'));
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = reportHtml(report);
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  return 'handedOver';
}

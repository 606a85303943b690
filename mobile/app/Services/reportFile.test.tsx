import { Directory } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { printReport, saveReport, shareReport } from './reportFile';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: Object.assign(
    jest.fn((...parts) => ({ create() {}, toString: () => parts.join('/') })),
    { pickDirectoryAsync: jest.fn() },
  ),
  File: jest.fn((...parts) => ({
    uri: parts.join('/'),
    name: parts.at(-1),
    move: async () => undefined,
    bytes: async () => 'the bytes',
  })),
}));

const report = {
  language: 'en',
  fileName: 'report-2027-03.pdf',
  paper: { width: 612, height: 792 },
  title: 'Monthly report',
  period: 'March 2027',
  byline: '',
  totals: [],
  notice: null,
  tables: [],
};
const url = 'file:///cache/reports/report-2027-03.pdf';
const isIos = Platform.OS === 'ios';
const rejection = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

test("Share hands over a PDF under the report's name, with its margins set once", async () => {
  Share.open.mockResolvedValue({ success: true });

  expect(await shareReport(report)).toBe('handedOver');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url, type: 'application/pdf' }),
  );
  expect(printToFileAsync.mock.calls[0][0].html).toContain(`margin: ${isIos ? 0 : 44}pt;`);
});

test('Save puts the file where the user chooses', async () => {
  const write = jest.fn();
  Share.open.mockResolvedValue({ success: true });
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile: () => ({ write }) });

  expect(await saveReport(report)).toBe('saved');
  expect(isIos ? Share.open : write).toHaveBeenCalledWith(
    isIos ? expect.objectContaining({ url, saveToFiles: true }) : 'the bytes',
  );
});

test('closing a system sheet is not an error', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
  expect(await shareReport(report)).toBe('cancelled');

  Share.open.mockRejectedValue(rejection('CANCELLED'));
  Directory.pickDirectoryAsync.mockRejectedValue(rejection('ERR_PICKER_CANCELLED'));
  expect(await saveReport(report)).toBe('cancelled');

  printAsync.mockRejectedValue(rejection('ERR_PRINT_INCOMPLETE'));
  expect(await printReport(report)).toBe('cancelled');
});

test('any other failure is passed on', async () => {
  printAsync.mockRejectedValue(rejection('ERR_PRINTING_JOB_FAILED'));

  await expect(printReport(report)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

import { waitFor } from '@testing-library/react-native';

// The real SDK runs, with only its last step, `fetch`, replaced.
const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));

function startWith(dsn: string) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  const reports = require('./crashReports');
  reports.startCrashReports();
  return { ...reports, Sentry: require('@sentry/react-native') };
}

test('without a DSN the SDK is never started', () => {
  const { reportCrash, Sentry } = startWith('');
  reportCrash(new Error('broken'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report has the kind of error and its stack, and nothing that the user entered', async () => {
  const { reportCrash, Sentry } = startWith('http://key@127.0.0.1:3000/1');
  Sentry.addBreadcrumb({ message: 'Tapped Dentist' });
  Sentry.setUser({ email: 'Dentist@example.com' });
  Sentry.setExtra('body', { note: 'Dentist' });
  function drawBill() {
    return new RangeError('Dentist costs 123.45', { cause: new Error('Dentist') });
  }
  reportCrash(drawBill());
  reportCrash({ Dentist: '123.45' });

  const sent = () =>
    fetchMock.mock.calls
      .filter(([url]) => String(url).includes('/envelope/'))
      .map(([, request]) => String(request?.body));
  await waitFor(() => expect(sent()).toHaveLength(2));
  expect(sent().join()).toMatch(/"type":"RangeError".*"function":"drawBill"/);
  expect(sent().join()).not.toMatch(/Dentist|123\.45|"breadcrumbs"|"user"|"request"/);
  await Sentry.close();
});

import { createApiClient, TIMEOUT_MS } from './apiClient';

function clientWith(fetch) {
  const onSessionOver = jest.fn();
  const api = createApiClient({
    connection: () => ({ serverUrl: 'https://planner.example', token: 'token' }),
    language: () => 'es',
    onSessionOver,
    fetch,
  });
  return { api, onSessionOver };
}

const replyWith = (status: number, body: object) => async () =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

const refusedWith = (status: number, code: string, message = '') =>
  replyWith(status, { defined: false, code, status, message, data: {} });

afterEach(() => jest.useRealTimers());

test('a call carries the token and the language', async () => {
  const fetch = jest.fn(replyWith(200, { userId: 'u', email: 'e' }));
  expect(await clientWith(fetch).api.auth.whoAmI()).toEqual({ userId: 'u', email: 'e' });
  const [request] = fetch.mock.calls[0];
  expect(request.url).toBe('https://planner.example/api/auth/session');
  expect(request.headers.get('authorization')).toBe('Bearer token');
  expect(request.headers.get('accept-language')).toBe('es');
});

test('a call that hangs times out, and signs no one out', async () => {
  jest.useFakeTimers();
  const { api, onSessionOver } = clientWith(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const failure = api.auth.whoAmI().catch((refusal) => refusal.code);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(await failure).toBe('timedOut');
  expect(onSessionOver).not.toHaveBeenCalled();
});

test('a 401 ends the session', async () => {
  const { api, onSessionOver } = clientWith(refusedWith(401, 'signedOut'));
  await expect(api.auth.whoAmI()).rejects.toMatchObject({ code: 'signedOut' });
  expect(onSessionOver).toHaveBeenCalledTimes(1);
});

test.each([403, 409])(
  "a %i keeps the server's message, even for an unknown code",
  async (status) => {
    const { api } = clientWith(refusedWith(status, 'newerRule', 'No se puede.'));
    await expect(api.auth.whoAmI()).rejects.toMatchObject({ status, message: 'No se puede.' });
  },
);

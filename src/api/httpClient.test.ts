import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';

import axios from 'axios';

import { ApiError, NetworkError } from './apiError';
import { createHttpClient, type HttpClient } from './httpClient';

// Jest has no XMLHttpRequest that reaches a socket, so the requests use axios's build for Node.
jest.mock('axios', () => jest.requireActual<object>('axios/dist/node/axios.cjs'));
axios.defaults.adapter = 'http';
axios.defaults.proxy = false;

const credential = { getToken: async () => 'secret-token', onUnauthorized: jest.fn() };
const upload = { method: 'POST', url: '/sessions', data: { note: 'secret-note' } };
const server = createServer((request, response) => handleRequest(request, response));
let handleRequest: RequestListener;
let client: HttpClient;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  client = createHttpClient(`http://127.0.0.1:${port}`, credential);
});
beforeEach(() => credential.onUnauthorized.mockClear());
afterEach(() => jest.useRealTimers());
afterAll(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

function setResponse(status: number, contentType: string, body: string) {
  handleRequest = (_request, response) =>
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

test('sends the token and resolves the JSON body', async () => {
  handleRequest = ({ headers }, response) => response.end(JSON.stringify(headers));

  expect(await client.sendRequest(upload)).toMatchObject({ authorization: 'Bearer secret-token' });
});

test.each([200, 401, 403, 404])(
  'a Wi-Fi login page with status %d is neither a success nor a refusal',
  async (status) => {
    setResponse(status, 'text/html', '<html><body>Log in to the guest network</body></html>');

    await expect(client.sendRequest(upload)).rejects.toThrow(NetworkError);
    expect(credential.onUnauthorized).not.toHaveBeenCalled();
  },
);

test('the server’s 401 reports the token as refused', async () => {
  setResponse(401, 'application/json', '{"code":"unauthenticated","detail":"","fields":[]}');

  await expect(client.sendRequest(upload)).rejects.toEqual(new ApiError(401, 'unauthenticated'));
  expect(credential.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a proxy’s error page keeps its status', async () => {
  setResponse(502, 'text/html', '<h1>Bad Gateway</h1>');

  await expect(client.sendRequest(upload)).rejects.toEqual(new ApiError(502, null));
});

test.each<[string, RequestListener]>([
  ['never starts', () => undefined],
  ['stalls in its body', (_request, response) => response.write('{"id":')],
  ['is truncated', (_request, response) => response.end('{"id":')],
])('a response that %s is a NetworkError', async (_name, listener) => {
  handleRequest = listener;

  await expect(client.sendRequest({ ...upload, timeout: 200 })).rejects.toThrow(NetworkError);
});

test('a request times out after 15 seconds by default', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  handleRequest = () => undefined;
  const onFailure = jest.fn();
  const request = client.sendRequest(upload).catch(onFailure);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;

  expect(onFailure).toHaveBeenCalledWith(expect.any(NetworkError));
});

test.each<[string, RequestListener]>([
  ['a dropped connection', (request) => request.destroy()],
  [
    'a refusal that quotes the request',
    (_request, response) =>
      response
        .writeHead(422)
        .end('{"code":"validation_failed","detail":"secret-note","fields":[]}'),
  ],
])('the error of %s holds neither token nor body for a crash report', async (_name, listener) => {
  handleRequest = listener;

  const error = await client.sendRequest(upload).catch((reason: unknown) => reason);

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain('secret-');
});

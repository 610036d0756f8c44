import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { sendHttpRequest } from './sendHttpRequest';

async function startReceiver(handleRequest) {
  const receiver = createServer(handleRequest);
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void receiver.close());
  return `127.0.0.1:${receiver.address().port}`;
}

it('sends JSON with its length and the credentials of the URL', async () => {
  let headers;
  const address = await startReceiver((request, response) => {
    headers = request.headers;
    response.end();
  });

  await sendHttpRequest(`http://user:secret@${address}`, { method: 'POST', jsonBody: '"ü"', timeoutMs: 5_000 });

  expect(headers).toMatchObject({
    authorization: 'Basic dXNlcjpzZWNyZXQ=',
    'content-type': 'application/json',
    'content-length': '4',
  });
});

it.each([302, 404, 500])('rejects the status %d', async (status) => {
  const address = await startReceiver((_request, response) => response.writeHead(status).end());

  const request = sendHttpRequest(`http://${address}`, { method: 'GET', timeoutMs: 5_000 });

  await expect(request).rejects.toThrow(`expected a 2xx status, received ${status}`);
});

it('rejects after the timeout', async () => {
  const address = await startReceiver(() => {});

  const request = sendHttpRequest(`http://${address}`, { method: 'GET', timeoutMs: 20 });

  await expect(request).rejects.toMatchObject({ cause: { name: 'TimeoutError' } });
});

it('does not wait for the response body', async () => {
  const address = await startReceiver((_request, response) => response.write('incomplete'));

  await expect(sendHttpRequest(`http://${address}`, { method: 'GET', timeoutMs: 5_000 })).resolves.toBeUndefined();
});

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ServerRefusal } from '@/lib/accountSchemas';
import { backendAt } from './backend';
import { NoAnswer, ServerFault } from './types';

const grant = { code: 'code', codeVerifier: 'verifier', redirectUri: 'athletedrills://signed-in' };

async function serve(answer: RequestListener) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

it('does not open the browser when the backend is down', async () => {
  const authorize = vi.fn();
  const url = await serve((_request, response) => response.writeHead(502).end());
  await expect(backendAt(url, authorize).signIn()).rejects.toThrow('502');
  expect(authorize).not.toHaveBeenCalled();
});

it('takes a Wi-Fi login page for neither a sign-in, a saved user nor a deletion', async () => {
  const backend = backendAt(
    await serve((_request, response) => response.end('<h1>Log in</h1>')),
    async () => grant,
  );
  await expect(backend.signIn()).rejects.toThrow();
  await expect(
    backend.createUser('token', { birthDate: '2000-01-01', today: '2027-01-01', units: 'metric' }),
  ).rejects.toThrow();
  await expect(backend.deleteAccount('token', 'subject')).rejects.toThrow(NoAnswer);
  await expect(backend.dropSignUp('token', 'subject')).rejects.toThrow(NoAnswer);
  await expect(backend.readProfile('token', 'subject')).rejects.toThrow(NoAnswer);
});

it('tells a fault in the server from a lost connection', async () => {
  const deleteAt = async (answer: RequestListener) =>
    backendAt(await serve(answer), async () => grant).deleteAccount('token', 'subject');
  const fault = JSON.stringify({ code: 'server_error', message: 'The server failed. Try again.' });
  await expect(deleteAt((_request, response) => response.writeHead(500).end(fault))).rejects.toThrow(
    ServerFault,
  );
  await expect(deleteAt((request) => request.socket.destroy())).rejects.toThrow(NoAnswer);
});

it('sends the token as a bearer header, and names a refusal', async () => {
  const url = await serve((request, response) => {
    const message = `${request.method} ${request.url} ${request.headers.authorization}`;
    response.writeHead(401).end(JSON.stringify({ code: 'sign_in_required', message }));
  });
  await expect(backendAt(`${url}/`, async () => grant).deleteAccount('token', 'me')).rejects.toStrictEqual(
    new ServerRefusal('sign_in_required', 'DELETE /me?subject=me Bearer token'),
  );
});

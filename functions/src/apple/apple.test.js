import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createAppleService } from './appleService.js';
import { relayAppleSignIn } from './relayAppleSignIn.js';

describe('revokeAuthorization', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const redirectUri = 'https://functions.example.com/relayAppleSignIn';
  const requests = [];
  const server = createServer(async (request, response) => {
    const fields = Object.fromEntries(new URLSearchParams(await readText(request)));
    requests.push({ url: request.url, ...fields });
    response.writeHead(fields.code === 'expired' ? 400 : 200, { connection: 'close' });
    response.end(fields.code && JSON.stringify({ refresh_token: 'refresh-token' }));
  });
  let appleService;

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const baseUrl = `http://127.0.0.1:${server.address().port}`;
    const client = { serviceId: 'service', teamId: 'team', keyId: 'key', redirectUri };
    appleService = createAppleService({ ...client, baseUrl, getPrivateKey: () => privateKey });
  });

  afterAll(() => once(server.close(), 'close'));

  test('exchanges the code and revokes the token, with a signed client secret', async () => {
    await appleService.revokeAuthorization('code');
    expect(requests).toMatchObject([
      { url: '/auth/token', client_id: 'service', grant_type: 'authorization_code', code: 'code' },
      { url: '/auth/revoke', client_id: 'service', token: 'refresh-token' },
    ]);
    expect(requests[0].redirect_uri).toBe(redirectUri);
    const parts = requests[0].client_secret.split('.');
    const [header, claims, signature] = parts.map((part) => Buffer.from(part, 'base64url'));
    expect(JSON.parse(header)).toEqual({ alg: 'ES256', kid: 'key' });
    expect(JSON.parse(claims)).toMatchObject({ iss: 'team', sub: 'service' });
    const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    expect(verify('sha256', Buffer.from(`${parts[0]}.${parts[1]}`), key, signature)).toBe(true);
  });

  test('rejects when the code is refused', async () => {
    await expect(appleService.revokeAuthorization('expired')).rejects.toMatchObject({
      reason: 'apple-failed',
    });
  });
});

describe('relayAppleSignIn', () => {
  function callRelay(body, method = 'POST') {
    const methodNames = ['status', 'type', 'send', 'set', 'redirect'];
    const response = Object.fromEntries(
      methodNames.map((name) => [name, jest.fn().mockReturnThis()]),
    );
    relayAppleSignIn({ method, body }, response);
    return response;
  }

  beforeAll(() => {
    process.env.WEB_APP_URL = 'https://app.example.com';
  });

  test.each([
    [
      { code: 'a&b', id_token: 't', state: 's', user: '{}' },
      'roamfold://apple-sign-in#code=a%26b&id_token=t&state=s',
    ],
    [{ error: 'e', state: 'web-s' }, 'https://app.example.com/apple-sign-in#error=e&state=web-s'],
  ])('forwards %j', (body, expectedUrl) => {
    expect(callRelay(body).redirect).toHaveBeenCalledWith(303, expectedUrl);
  });

  test.each([
    ['a GET request', { state: 's' }, 'GET'],
    ['a missing state', { code: 'c' }, 'POST'],
    ['an oversized field', { state: 's', code: 'c'.repeat(4097) }, 'POST'],
  ])('refuses %s', (_description, body, method) => {
    expect(callRelay(body, method).status).toHaveBeenCalledWith(400);
  });
});

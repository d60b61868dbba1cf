// Tests how the API client classifies responses and network faults.
import { ApiError } from '@cellhaul/domain';
import { createApiClient } from '../../services/apiClient.js';
import { NetworkError } from '../../services/errors.js';
import { createPhone } from '../support/phone.js';
import { server } from '../support/server.js';
import { createWriteFaults } from '../support/services.js';
import { expireTimers } from '../support/timers.js';

const SITE_REQUEST = { method: 'post', url: '/sites', data: { name: 'Bramford', region: 'Suffolk' } };

async function createApi({ token } = server.managerClient) {
  const { adapters, device, proxy } = await createPhone();
  const onUnauthorized = jest.fn();
  const reportOutcome = jest.fn();
  const api = createApiClient({
    apiUrl: proxy.url,
    adapters,
    token,
    onUnauthorized,
    trackRequest: () => reportOutcome,
  });
  return { api, device, proxy, onUnauthorized, reportOutcome };
}

test("rejects with the server's error, and reports the API as reachable", async () => {
  const { api, reportOutcome } = await createApi();

  const request = api.sendRequest({ ...SITE_REQUEST, data: { region: 'Suffolk' } });

  await expect(request).rejects.toBeInstanceOf(ApiError);
  await expect(request).rejects.toMatchObject({ status: 400, details: { fields: { name: expect.any(String) } } });
  expect(reportOutcome.mock.calls).toEqual([[true]]);
});

test.each(['dropRequest', 'dropResponse', 'captivePortal'])('reports the API as unreachable on %s', async (fault) => {
  const { api, proxy, reportOutcome } = await createApi();
  proxy.setFault(fault);

  await expect(api.get('/me')).rejects.toBeInstanceOf(NetworkError);
  expect(reportOutcome.mock.calls).toEqual([[false]]);
});

test('rejects with a NetworkError after 15 s without a response', async () => {
  const { api, proxy } = await createApi();
  proxy.setFault('hang');

  const [result] = await Promise.allSettled([api.get('/me'), expireTimers(15_000)]);

  expect(result.reason).toBeInstanceOf(NetworkError);
});

test("treats a reverse proxy's 503 page as a server error", async () => {
  const { api, proxy } = await createApi();
  proxy.setFault('unavailable');

  await expect(api.get('/me')).rejects.toMatchObject({ name: 'ApiError', status: 503 });
});

test('repeats a write whose response was lost, which the server applies once', async () => {
  const { api, proxy } = await createApi();
  proxy.setFault(createWriteFaults(['dropResponse']));

  const site = await api.sendRequest(SITE_REQUEST);

  expect(proxy.requests).toHaveLength(2);
  expect(await server.queryRows('SELECT id FROM sites')).toEqual([{ id: site.id }]);
});

test('repeats an interrupted upload, reports its progress, and downloads the same bytes', async () => {
  const { api, device, proxy } = await createApi();
  const url = `/units/${(await server.createUnit()).id}/documents`;
  const file = device.createPdf();
  const onProgress = jest.fn();
  proxy.setFault(createWriteFaults(['dropRequest']));

  const document = await api.uploadFile({ url, data: { type: 'Certificate' }, file, onProgress });
  const download = await api.downloadFile({ url: document.fileUrl, name: document.fileName });

  expect(onProgress).toHaveBeenCalled();
  expect(device.readFile(download.uri)).toEqual(device.readFile(file.uri));
});

test('calls onUnauthorized for a 401', async () => {
  const { api, onUnauthorized } = await createApi({ token: 'expired' });

  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

import { VIEWER_ID } from '../fixtures/account';
import { createFakeServices } from '../support/createFakeServices';
import { FakeServer } from '../support/FakeServer';
import { startTestRuntime } from '../support/startTestRuntime';

it('uploads a draft stored in format version 1', async () => {
  const server = new FakeServer().reply('POST /training-matches');
  const services = createFakeServices(server);
  await services.storage.setItem(
    `trainingDraft:${VIEWER_ID}`,
    '{"version":1,"trainingMatch":{"id":"match","decisions":[{}]}}',
  );

  await startTestRuntime(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('POST /training-matches')).toMatchObject([
    { body: { id: 'match' } },
  ]);
});

import { screen } from 'expo-router/testing-library';

import { addUser } from '../../../../test-support/builders';
import { FakeDevice } from '../../../../test-support/fake-device';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { killApp, signInAs, syncWorkspace } from '../../../../test-support/test-app';

test('explains the failure of a rep’s phone to the administrator', async () => {
  const { server, rep, device, publishToRep } = createRepScenario();
  publishToRep();
  device.faults.reject('backend.call getMediaUrls', 'media-refused');
  await syncWorkspace((await signInAs(device, rep)).workspace);
  await renderSignedIn(new FakeDevice(server), addUser(server, { role: 'admin' }), '/metrics');
  killApp(device);

  await pressButton('With failures');
  await pressButton(/Not ready, 1 failure$/);

  expect(await screen.findByText('A download failed')).toBeOnTheScreen();
  expect(screen.getByText(/check the store’s settings/)).toBeOnTheScreen();
});

import { createFakePlatform } from '../../dev/platform/createFakePlatform';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { createAppProcess } from '../../dev/services/createAppProcess';
import { createMemoryServices } from '../../dev/services/createMemoryServices';

test('a killed process never receives the response to a pending request', async () => {
  const appProcess = createAppProcess(createMemoryServices(createFakePlatform()));
  const onSettled = jest.fn();
  appProcess.services.platform.verifyAccount(COMPANIES.issuer).then(onSettled, onSettled);

  appProcess.kill();
  await new Promise(resolve => setTimeout(resolve, 0));

  expect(onSettled).not.toHaveBeenCalled();
});

import { Linking, Share } from 'react-native';
import { system } from '../../../src/services/native/system';

afterEach(() => jest.restoreAllMocks());

test("reports Intl's default locale", () => {
  const greekFormat = new Intl.DateTimeFormat('el-GR');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(greekFormat);

  expect(system.getLocale()).toBe('el-GR');
});

test("opens the app's page in the system settings", async () => {
  await system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await system.shareText('MARK 400001958310427');

  expect(share).toHaveBeenCalledWith({ message: 'MARK 400001958310427' });
});

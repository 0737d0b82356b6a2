import {Linking} from 'react-native';
import {linkGateway} from './linkGateway';

describe('linkGateway', () => {
  it('passes the URL to the system unchanged', async () => {
    await linkGateway.openUrl('geo:0,0?q=51.5,-0.1(St%20James)');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      'geo:0,0?q=51.5,-0.1(St%20James)',
    );
  });

  it('rejects if no app handles the URL', async () => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('No Activity found'));

    await expect(linkGateway.openUrl('geo:0,0')).rejects.toThrow(
      'No Activity found',
    );
  });

  it("opens the app's system settings", async () => {
    await linkGateway.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

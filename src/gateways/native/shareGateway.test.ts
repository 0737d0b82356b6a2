import {PixelRatio, Platform} from 'react-native';
import {unlink, writeFile} from 'react-native-fs';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {shareGateway} from './shareGateway';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'UE5H'),
}));
jest.mock('../../services/ids', () => ({generateId: () => 'id'}));

const textFile = {
  fileName: 'export.json',
  mimeType: 'application/json',
  text: '{"name":"Bolívar"}',
};
const viewImage = {
  fileName: 'card.png',
  viewRef: {current: null},
  widthPx: 1080,
  heightPx: 1350,
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(Share.open).mockResolvedValue({success: true});
});

afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'])('shareTextFile on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('writes the text to the cache directory', async () => {
    await shareGateway.shareTextFile(textFile);

    expect(writeFile).toHaveBeenCalledWith(
      '/cache/shared/id/export.json',
      '{"name":"Bolívar"}',
      'utf8',
    );
  });

  it('opens the share sheet with the file', async () => {
    await shareGateway.shareTextFile(textFile);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/shared/id/export.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  it('resolves when the member cancels', async () => {
    jest.mocked(Share.open).mockResolvedValue({success: false});

    await expect(shareGateway.shareTextFile(textFile)).resolves.toBeUndefined();
  });
});

describe('temporary files', () => {
  it('are removed when the sheet closes on iOS', async () => {
    await shareGateway.shareTextFile(textFile);

    expect(unlink).toHaveBeenCalledWith('/cache/shared/id');
  });

  it('are removed when the sheet fails', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('no activity'));

    await expect(shareGateway.shareTextFile(textFile)).rejects.toThrow(
      'no activity',
    );

    expect(unlink).toHaveBeenCalledWith('/cache/shared/id');
  });

  it('are retained for ten minutes on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await shareGateway.shareTextFile(textFile);

    await jest.advanceTimersByTimeAsync(599_999);
    expect(unlink).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(unlink).toHaveBeenCalledWith('/cache/shared/id');
  });

  it('are all removed by removeTemporaryFiles', async () => {
    await shareGateway.removeTemporaryFiles();

    expect(unlink).toHaveBeenCalledWith('/cache/shared');
  });
});

describe('shareViewImage', () => {
  it.each([
    ['ios', {width: 360, height: 450}],
    ['android', {width: 1080, height: 1350}],
  ])(
    'on %s at pixel ratio 3 captures at %j',
    async (platform, expectedSize) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

      await shareGateway.shareViewImage(viewImage);

      expect(jest.mocked(captureRef).mock.lastCall[1]).toMatchObject(
        expectedSize,
      );
    },
  );

  it('decodes the capture into the file', async () => {
    await shareGateway.shareViewImage(viewImage);

    expect(writeFile).toHaveBeenCalledWith(
      '/cache/shared/id/card.png',
      'UE5H',
      'base64',
    );
  });
});

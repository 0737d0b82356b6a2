import {PixelRatio, Platform} from 'react-native';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {generateId} from '../../services/ids';
import {logWarning} from '../../services/logger';
import type {ShareGateway} from '../ShareGateway';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;
// On Android, Share.open resolves before the receiver has read the file.
const ANDROID_RETENTION_MS = 10 * 60_000;

interface TemporaryFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

async function removeDirectory(directory: string): Promise<void> {
  try {
    if (await exists(directory)) {
      await unlink(directory);
    }
  } catch (error) {
    logWarning(`unlink failed for "${directory}"`, error);
  }
}

async function shareTemporaryFile(file: TemporaryFile): Promise<void> {
  // One directory per call, so that a later file of the same name cannot replace this one.
  const directory = `${SHARE_DIRECTORY}/${generateId()}`;
  const filePath = `${directory}/${file.fileName}`;
  try {
    await mkdir(directory);
    await writeFile(filePath, file.content, file.encoding);
    await Share.open({
      url: `file://${filePath}`,
      type: file.mimeType,
      failOnCancel: false,
    });
  } finally {
    if (Platform.OS === 'android') {
      setTimeout(() => removeDirectory(directory), ANDROID_RETENTION_MS);
    } else {
      await removeDirectory(directory);
    }
  }
}

export const shareGateway: ShareGateway = {
  shareTextFile: ({fileName, mimeType, text}) =>
    shareTemporaryFile({fileName, mimeType, content: text, encoding: 'utf8'}),

  async shareViewImage({fileName, viewRef, widthPx, heightPx}) {
    // captureRef takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const content = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
    });
    return shareTemporaryFile({
      fileName,
      mimeType: 'image/png',
      content,
      encoding: 'base64',
    });
  },

  removeTemporaryFiles: () => removeDirectory(SHARE_DIRECTORY),
};

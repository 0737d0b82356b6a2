import {captureRef} from 'react-native-view-shot';
import type {ShareGateway} from '../../src/gateways/ShareGateway';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** The content of a text file. */
  text?: string;
  /** The content of an image. */
  base64?: string;
}

export interface FakeShareGateway extends ShareGateway {
  /** Every file that the share sheet was opened with. */
  sharedFiles: SharedFile[];
}

export function createFakeShareGateway(): FakeShareGateway {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareTextFile(file) {
      sharedFiles.push(file);
    },
    async shareViewImage({fileName, viewRef, widthPx, heightPx}) {
      const base64 = await captureRef(viewRef, {
        result: 'base64',
        width: widthPx,
        height: heightPx,
      });
      sharedFiles.push({fileName, mimeType: 'image/png', base64});
    },
    async removeTemporaryFiles() {
      sharedFiles.length = 0;
    },
  };
}

import {captureRef} from 'react-native-view-shot';
import type {ShareGateway, ShareResult} from '../../src/gateways/ShareGateway';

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
  /** Sets how the member answers later share sheets. */
  setResult(result: ShareResult): void;
}

export function createFakeShareGateway(): FakeShareGateway {
  const sharedFiles: SharedFile[] = [];
  let shareResult: ShareResult = 'shared';
  return {
    sharedFiles,
    setResult(result) {
      shareResult = result;
    },
    async shareTextFile(file) {
      sharedFiles.push(file);
      return shareResult;
    },
    async shareViewImage({fileName, viewRef, widthPx, heightPx}) {
      const base64 = await captureRef(viewRef, {
        result: 'base64',
        width: widthPx,
        height: heightPx,
      });
      sharedFiles.push({fileName, mimeType: 'image/png', base64});
      return shareResult;
    },
    async removeTemporaryFiles() {
      sharedFiles.length = 0;
    },
  };
}

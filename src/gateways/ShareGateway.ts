import type {RefObject} from 'react';
import type {View} from 'react-native';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ViewImage {
  fileName: string;
  /** The view needs `collapsable={false}` and the aspect ratio of the image. */
  viewRef: RefObject<View | null>;
  widthPx: number;
  heightPx: number;
}

/** Opens the system share sheet with a temporary file. Cancelling the sheet is not a failure. */
export interface ShareGateway {
  shareTextFile(file: TextFile): Promise<void>;
  /** Shares a PNG of the view. */
  shareViewImage(image: ViewImage): Promise<void>;
  /** Removes the files that are still retained for a receiver, or that a terminated process left. */
  removeTemporaryFiles(): Promise<void>;
}

import type {RefObject} from 'react';
import type {View} from 'react-native';

/** Some Android receivers report `cancelled` after accepting the file, so neither result is a failure. */
export type ShareResult = 'shared' | 'cancelled';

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

/** Opens the system share sheet with a temporary file. */
export interface ShareGateway {
  shareTextFile(file: TextFile): Promise<ShareResult>;
  /** Shares a PNG of the view. */
  shareViewImage(image: ViewImage): Promise<ShareResult>;
  /** Removes the files that are still retained for a receiver, or that a terminated process left. */
  removeTemporaryFiles(): Promise<void>;
}

import type { TextFrame } from '@baytill/domain';
import type { ComponentType } from 'react';

/** A picture from the back camera, which fills its parent. The camera runs for as long as it is rendered. */
export interface CameraPictureProps {
  torch: boolean;
  onStarted(camera: { hasTorch: boolean }): void;
  onFailure(): void;
}

export interface Camera {
  /** Asks the user, if the phone still lets us. Resolves to whether the camera may be used. */
  requestAccess(): Promise<boolean>;
  hasAccess(): Promise<boolean>;
  /** `onText` must be memoised. It may be given the same result many times. */
  TextReader: ComponentType<CameraPictureProps & { onText(frame: TextFrame): void }>;
  /** Reports a code again and again while it is in view. */
  BarcodeReader: ComponentType<CameraPictureProps & { onCode(code: string): void }>;
}

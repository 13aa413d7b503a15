/** Each call gives the addresses of temporary files, already shrunk, or none if the user backs out. */
export interface PhotoPicker {
  /** Get the camera's permission first: Android refuses this to an app that declares it and lacks it. */
  take(): Promise<string[]>;
  choose(most: number): Promise<string[]>;
}

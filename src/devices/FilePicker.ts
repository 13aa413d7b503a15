export interface PickedFile {
  name: string;
  /** In bytes. A file in a cloud drive may not say. */
  size: number | null;
  /** Puts the file into a form that is about to be uploaded. */
  attachTo(form: FormData, field: string): void;
}

export interface FilePicker {
  /** Null if the user backs out. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

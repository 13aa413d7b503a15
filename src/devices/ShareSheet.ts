/** The server's answer to a download. */
export interface Download {
  status: number;
  /** The text of a refusal. */
  body?: string;
  /** Offers the file to other apps. */
  share(): Promise<void>;
}

/** The phone's own way to hand something to another app. Closing it without a choice is no error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Fetches into a temporary file of that name. Rejects only if the answer did not arrive. */
  download(file: { url: string; headers: Record<string, string>; name: string; type: string }): Promise<Download>;
}

export type Bytes = Uint8Array<ArrayBuffer>;

/** Paths are relative to the documents directory, which moves when iOS updates the app. */
export type FileStorage = {
  write: (path: string, bytes: Bytes) => Promise<void>;
  /** Resolves to null if the file does not exist. */
  read: (path: string) => Promise<Bytes | null>;
  remove: (path: string) => Promise<void>;
  /** The paths of the files directly in `directory`. */
  list: (directory: string) => Promise<string[]>;
};

/** A file that leaves the app. `name` comes from `createFileName`. */
export type OutgoingFile = { name: string; mimeType: string; bytes: Bytes };

export type PageDimensions = { widthMm: number; heightMm: number };
export type Printer = {
  /** Set where the HTML engine cannot break a table across pages by itself. */
  needsExplicitPages?: boolean;
  createPdf: (html: string, page: PageDimensions) => Promise<Bytes>;
  print: (pdf: OutgoingFile) => Promise<'printed' | 'cancelled' | 'unavailable'>;
};

export type Mail = { recipient?: string; subject: string; body: string; attachments: OutgoingFile[] };
/** `unknown`: the device cannot tell whether the user sent it. `unavailable`: there is no mail account. */
export type MailOutcome = 'sent' | 'cancelled' | 'unknown' | 'unavailable';

/** The size is known before the bytes are read, so an oversized file can be refused at once. */
export type PickedFile = { name: string; sizeBytes: number; readBytes: () => Promise<Bytes> };

export type ImageOptions = { maxSidePx: number; format: 'jpeg' | 'png' };
export type Images = {
  /** Opens the photo picker and resolves to a URI, or to null if it is cancelled. */
  pick: () => Promise<string | null>;
  /** Scales down and re-encodes, which also drops metadata such as the location. */
  encode: (uri: string, options: ImageOptions) => Promise<Bytes>;
};

export type DeviceServices = {
  files: FileStorage;
  printer: Printer;
  images: Images;
  composeMail: (mail: Mail) => Promise<MailOutcome>;
  /** Resolves when the share sheet has closed. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Resolves to null if the picker is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Rejects with a UserError if no app handles the URL. */
  openUrl: (url: string) => Promise<void>;
  /** Where problem reports go; a build setting. */
  reportAddress: string;
};

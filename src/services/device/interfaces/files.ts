/**
 * A path relative to one of the app's two directories. The system may purge `cache/` but never
 * `documents/`. Persist these paths, not URIs: the iOS container moves at every app update.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface FileEntry {
  path: FilePath;
  sizeBytes: number;
}

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileService {
  /** A URI for `<Image>`, or null when the file is missing or empty. */
  getUri(path: FilePath): Promise<string | null>;
  /** The size in bytes, or null when the file is missing. */
  getSize(path: FilePath): Promise<number | null>;
  /** The files directly inside `directory`; none when it is missing. */
  list(directory: FilePath): Promise<FileEntry[]>;
  readBase64(path: FilePath): Promise<string>;
  /** Writes `text` as UTF-8. */
  writeText(path: FilePath, text: string): Promise<void>;
  move(source: FilePath, destination: FilePath): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: FilePath): Promise<void>;
}

interface TransferRequest {
  /** Absolute: starts with `AppConfig.apiUrl`. */
  url: string;
  headers: Record<string, string>;
  /** Deadline for the whole transfer. */
  timeoutMs: number;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart part named `file`. Check its size first: a missing file rejects. */
  file: { path: FilePath; fileName: string; mimeType: string };
  fields: Record<string, string>;
}

export interface DownloadRequest extends TransferRequest {
  /** Written only for a 2xx status, and only once the download is complete. */
  destination: FilePath;
}

export interface TransferResponse {
  status: number;
  /** The body as text. Empty for a download with a 2xx status. */
  body: string;
}

/** Resolves for every HTTP status. Rejects only without a response: no network, or a timeout. */
export interface TransferService {
  /** Sends a multipart POST. */
  upload(request: UploadRequest): Promise<TransferResponse>;
  download(request: DownloadRequest): Promise<TransferResponse>;
}

export interface PickedDocument {
  /** A copy in the cache directory. */
  path: FilePath;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Lets the user choose a CSV, TSV or XLSX file. Null when cancelled. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

export interface PdfService {
  /**
   * Renders `html` on Letter pages. Images must be `data:` URIs. Await each call before the next.
   * `destination` must be under `cache/` to be shareable.
   */
  createPdf(request: { html: string; destination: FilePath }): Promise<void>;
}

/** Dismissing the share sheet resolves like sharing does. */
export interface ShareService {
  /** `paths` must be under `cache/`. The receiver reads them later, so don't remove them at once. */
  shareFiles(request: { paths: FilePath[]; mimeType: string; title: string }): Promise<void>;
  /** A link goes inside `message`. */
  shareText(request: { message: string; title: string }): Promise<void>;
}

/**
 * The interfaces to everything outside the JavaScript runtime. An entry point
 * supplies one implementation of each; no other code touches the platform.
 *
 * Every `path` is relative to the app's document directory, because iOS moves
 * that directory when the app is updated.
 */
import type { AudioSystem } from "@/lib/audio-services";

export type SqlValue = string | number | null;

export type SqlDriver = {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement. Each row is an array of values in column order. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

/** A file of the user's, outside the app's storage. It is never modified. */
export type SourceFile = {
  kind: "file";
  name: string;
  /** `null` when the system does not report a size. */
  sizeBytes: number | null;
  /** Creates missing parent directories. Call it at most once. */
  copyTo(path: string): Promise<void>;
};

export type SourceDirectory = {
  kind: "directory";
  name: string;
  /** Lists the direct children. */
  listEntries(): Promise<SourceEntry[]>;
};

export type SourceEntry = SourceFile | SourceDirectory;

/** A cancelled picker resolves with an empty array or `null`. */
export type FilePicker = {
  pickAudioFiles(): Promise<SourceFile[]>;
  pickDirectory(): Promise<SourceDirectory | null>;
  pickBackupFile(): Promise<SourceFile | null>;
};

export type RandomAccessFile = {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(position: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type FileDigest = { sizeBytes: number; md5: string };

/** Operations that write create missing parent directories. */
export type FileStore = {
  /** Returns a URI that the audio player and the audio decoder can load. */
  resolveUri(path: string): Promise<string>;
  hasFile(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  computeDigest(path: string): Promise<FileDigest>;
  openFile(path: string): Promise<RandomAccessFile>;
  readText(path: string): Promise<string>;
  /** Writes UTF-8 and replaces an existing file. */
  writeText(path: string, text: string): Promise<void>;
  /** Replaces an existing file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
};

export const AUDIO_FORMATS = [
  "mp3",
  "m4a",
  "alac",
  "aac",
  "wav",
  "flac",
  "ogg",
  "opus",
  "aiff",
] as const;

export type AudioFormat = (typeof AUDIO_FORMATS)[number];

export type AudioTags = {
  /** The format of the content, whatever the file name says. */
  format: AudioFormat;
  durationSec: number;
  /** Text fields are empty when the tag is absent. */
  title: string;
  artist: string;
  album: string;
  genre: string;
  /** Whole stars, 0 when the file has no rating. */
  rating: number;
  /** The BPM tag as written: beats or bars, possibly halved or doubled. */
  taggedTempo: number | null;
};

export type TagReadFailure =
  "notAudio" | "corrupt" | "protected" | "unsupportedFormat";

export type TagReadResult =
  | { isReadable: true; tags: AudioTags }
  | { isReadable: false; cause: TagReadFailure };

export type TagReader = {
  readTags(path: string): Promise<TagReadResult>;
};

export type DecodedAudio = { sampleRate: number; channels: Float32Array[] };

export type AudioDecoder = {
  /** Decodes the whole file into memory. Rejects when it cannot. */
  decodeAudio(uri: string, sampleRate: number): Promise<DecodedAudio>;
};

export type LoudnessMeter = {
  /**
   * Returns the mean loudness in dB (LUFS), or `null` for silence. A caller that
   * needs to suspend the work passes `yieldControl`, awaited after each chunk.
   */
  measureLoudnessDb(
    audio: DecodedAudio,
    yieldControl?: () => Promise<void>,
  ): Promise<number | null>;
};

export type SecureStore = {
  /** Returns `null` for an absent key and rejects for an unreadable store. */
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
};

export type MailMessage = {
  subject: string;
  body: string;
  recipients: string[];
  attachmentPath: string;
};

export type MailComposer = {
  isAvailable(): Promise<boolean>;
  /** Opens a draft. The system does not tell whether it was sent. */
  composeMessage(message: MailMessage): Promise<void>;
};

export type ShareSheet = {
  shareFile(path: string, mimeType: string): Promise<void>;
};

export type SpeechSynthesizer = {
  speakText(text: string): void;
  stopSpeech(): void;
};

export type Clock = {
  /** Wall time. The user can set it forward or back. */
  getEpochMs(): number;
  /** Time since an arbitrary origin. It never decreases. */
  getMonotonicMs(): number;
  /**
   * Returns a function that stops the interval. Android does not fire it while
   * the app is in the background.
   */
  startInterval(callback: () => void, intervalMs: number): () => void;
  /** Resolves after pending input and rendering have been processed. */
  yieldToEventLoop(): Promise<void>;
};

export type RandomSource = {
  /** Returns a number in [0, 1). Not for secrets. */
  getFraction(): number;
};

export type CryptoProvider = {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  computeSha256(text: string): Promise<string>;
};

export type HapticEffect = "tap" | "drop" | "stop" | "error";

export type Haptics = {
  playEffect(effect: HapticEffect): void;
};

export type Display = {
  /** The screen stays on while any `reason` is enabled. The default is playback. */
  setKeepAwake(isEnabled: boolean, reason?: "playback" | "import"): void;
  /** Resolves `false` on devices that never rotate to upside-down portrait. */
  canRotateUpsideDown(): Promise<boolean>;
};

export type AppServices = {
  openSqlDriver(): Promise<SqlDriver>;
  playableFormats: readonly AudioFormat[];
  audioSystem: AudioSystem;
  audioDecoder: AudioDecoder;
  loudnessMeter: LoudnessMeter;
  tagReader: TagReader;
  filePicker: FilePicker;
  fileStore: FileStore;
  secureStore: SecureStore;
  mailComposer: MailComposer;
  shareSheet: ShareSheet;
  speech: SpeechSynthesizer;
  clock: Clock;
  random: RandomSource;
  crypto: CryptoProvider;
  haptics: Haptics;
  display: Display;
};

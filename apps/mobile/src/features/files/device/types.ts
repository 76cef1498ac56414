import type { SharedFile } from '@mvm/protocol';
import type { DownloadTicket } from '@mvm/protocol/transcript';
import type { MemberAccess } from '@/features/meetings/member-access';
import type { TransferOptions } from '@/services/api/transfer';

/** A file that someone chose to upload. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** On a phone, React Native's description of a file, which it streams from the disk. */
  content: Blob;
  release(): void;
}

/** A shared file's bytes on this device, until they are released. */
export interface LocalCopy {
  uri: string;
  release(): void;
}

export interface FileDevice {
  /** Resolves to nothing if the person cancels. */
  pick(): Promise<PickedFile | undefined>;
  download(access: MemberAccess, file: SharedFile, options: Required<TransferOptions>): Promise<LocalCopy>;
  /** Gives what a ticket stands for to the browser's downloads, or to the system's sheet for saving or opening it. */
  save(url: string, ticket: DownloadTicket, onProgress?: TransferOptions['onProgress']): Promise<void>;
}

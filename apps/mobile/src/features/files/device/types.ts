import type { SharedFile } from '@mvm/protocol';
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
  /** Gives the copy to the browser's downloads, or to the system's sheet for saving it or opening it in another app. */
  handOver(copy: LocalCopy, file: SharedFile): Promise<void>;
}

import { MAX_FILE_BYTES, type SharedFile } from '@mvm/protocol';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { seatOf, type CallState } from '@/features/call/state/call-state';
import type { SeatKey, StreamHost } from '@/features/call/state/ports';
import { failureCode, type FailureCode } from '@/services/api/errors';
import type { PickedFile } from './device/types';
import { listFiles, removeFile, uploadFile, withHonestName } from './files-api';

export type UploadStatus =
  { name: 'sending'; fraction: number } | { name: 'failed'; code: FailureCode; canRetry: boolean };

export interface Upload {
  /** By it, the server knows a retry of an upload that it has stored. */
  id: string;
  file: PickedFile;
  status: UploadStatus;
}

export interface FilesState {
  /** Newest first. */
  files: readonly SharedFile[];
  /** Whether the server's list has come. */
  loaded: boolean;
  /** This person's own, newest first, until each is in `files` or dismissed. */
  uploads: readonly Upload[];
  /** How many files have come from others since this person arrived, or last looked. */
  unseen: number;
  /** This person wants what is presented to fill the window. */
  fullStage: boolean;
}

/** Refusals of the file itself. */
const FINAL: FailureCode[] = ['file_too_large', 'invalid_request'];

/** A meeting's files, and the uploads that go on while their pane is closed. */
export class SharedFiles {
  readonly store = createStore<FilesState>(() => ({
    files: [],
    loaded: false,
    uploads: [],
    unseen: 0,
    fullStage: false,
  }));
  private readonly inHand = new Map<string, AbortController>();
  /** So that a list or an upload's answer that was on its way brings none of them back. */
  private readonly removedIds = new Set<string>();
  private unseenIds: string[] = [];

  constructor(
    private readonly call: StreamHost & { store: StoreApi<CallState> },
    private readonly server: string,
  ) {
    call.follow({
      handlers: { 'file.added': (file) => this.add([file], true), 'file.removed': (id) => this.drop([id]) },
      catchUp: async (seat) => {
        const known = this.store.getState().files.map(({ id }) => id);
        const listed = await listFiles({ ...seat, server });
        // Only what was here before asking, since a newer file may be missing from the list too.
        this.drop(known.filter((id) => !listed.some((file) => file.id === id)));
        this.add(listed, this.store.getState().loaded);
        this.store.setState({ loaded: true });
      },
      // A removed file never returns, so a late list does no harm.
      interrupt: () => undefined,
    });
    call.store.subscribe(({ phase }) => {
      if (phase.name === 'over') for (const upload of this.store.getState().uploads) this.dismiss(upload);
    });
  }

  /** Never rejects: the outcome is in the store. */
  upload(seat: SeatKey, file: PickedFile): Promise<void> {
    const upload: Upload = { id: randomUUID(), file, status: { name: 'sending', fraction: 0 } };
    this.store.setState(({ uploads }) => ({ uploads: [upload, ...uploads] }));
    return this.send(seat, upload);
  }

  async send(seat: SeatKey, upload: Upload): Promise<void> {
    const { id, file } = upload;
    if (this.inHand.has(id)) return;
    if (file.sizeBytes > MAX_FILE_BYTES) {
      this.fail(id, 'file_too_large');
      return;
    }
    const controller = new AbortController();
    const onProgress = (fraction: number) => this.setStatus(id, { name: 'sending', fraction });
    this.inHand.set(id, controller);
    onProgress(0);
    try {
      this.add([await uploadFile({ ...seat, server: this.server }, upload, { signal: controller.signal, onProgress })]);
      this.forget(upload);
    } catch (error) {
      if (controller.signal.aborted) return;
      this.fail(id, failureCode(error));
      this.call.report('upload', 'file', failureCode(error));
    } finally {
      this.inHand.delete(id);
    }
  }

  /** Cancels an upload, or clears its failure away. */
  dismiss(upload: Upload): void {
    this.inHand.get(upload.id)?.abort();
    this.forget(upload);
  }

  async remove(seat: SeatKey, { id }: SharedFile): Promise<void> {
    await removeFile({ ...seat, server: this.server }, id);
    this.drop([id]);
  }

  markSeen(): void {
    this.unseenIds = [];
    this.store.setState({ unseen: 0 });
  }

  private add(arrivals: SharedFile[], areNews = false): void {
    const { files: known } = this.store.getState();
    const selfId = seatOf(this.call.store.getState().phase)?.self.id;
    const byId = new Map(known.map((file) => [file.id, file]));
    const news = areNews ? arrivals.filter((file) => !byId.has(file.id) && file.uploaderParticipantId !== selfId) : [];
    for (const file of arrivals) byId.set(file.id, withHonestName(file));
    this.unseenIds.push(...news.map(({ id }) => id));
    this.show([...byId.values()].sort((a, b) => b.uploadedAt.localeCompare(a.uploadedAt) || b.id.localeCompare(a.id)));
  }

  private drop(ids: string[]): void {
    for (const id of ids) this.removedIds.add(id);
    this.show(this.store.getState().files);
  }

  private show(files: readonly SharedFile[]): void {
    const stays = (id: string) => !this.removedIds.has(id);
    this.store.setState({ files: files.filter(({ id }) => stays(id)), unseen: this.unseenIds.filter(stays).length });
  }

  private forget({ id, file }: Upload): void {
    this.store.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload.id !== id) }));
    file.release();
  }

  private fail(id: string, code: FailureCode): void {
    this.setStatus(id, { name: 'failed', code, canRetry: !FINAL.includes(code) });
  }

  private setStatus(id: string, status: UploadStatus): void {
    this.store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, status } : upload)),
    }));
  }
}

import { onlineManager } from '@tanstack/react-query';

import type { FileAdapter } from '@/device/adapters';
import { AppError } from '@/domain/errors';
import { getContentPath, getRecordDirectory } from '@/domain/filePaths';
import type { PickedFile } from '@/domain/files';

import {
  dependsOn,
  isObsoleteAfterDeletion,
  type MutationDraft,
  QUEUE_NAMES,
  type QueuedMutation,
} from './mutation';
import { MutationQueue, type MutationTransport } from './MutationQueue';
import { MutationStore } from './MutationStore';

/** How long an open form waits for the server's answer before it closes with its edit queued. */
const RESPONSE_TIMEOUT_MS = 2000;

/** The entry point for every edit: it stores the edit and runs the three queues that send them. */
export class Outbox {
  private readonly queues: MutationQueue[];

  constructor(
    private readonly userId: string,
    readonly store: MutationStore,
    private readonly files: FileAdapter,
    transport: MutationTransport,
  ) {
    this.queues = QUEUE_NAMES.map((name) => new MutationQueue(name, store, transport));
  }

  /** Sends until the returned function is called. */
  startSending(): () => void {
    const stopFunctions = this.queues.map((queue) => queue.startSending());
    return () => stopFunctions.forEach((stopSending) => stopSending());
  }

  /** Resolves once the edit, and its file if it has one, would survive a restart. */
  async enqueueMutation(draft: MutationDraft, file?: PickedFile | null): Promise<QueuedMutation> {
    if (file) await this.storeFile(draft, file);
    const mutation = await this.store.addMutation(draft);
    if (draft.request.method === 'delete') {
      await this.removeMutations((other) => isObsoleteAfterDeletion(other, draft.recordId));
    }
    return mutation;
  }

  /** enqueueMutation for a form: a prompt refusal is thrown instead of kept, so that it shows inline. */
  async submitMutation(draft: MutationDraft): Promise<void> {
    const isUnchanged =
      draft.request.method === 'patch' && Object.keys(draft.request.body ?? {}).length === 0;
    if (isUnchanged) return;
    const { sequence } = await this.enqueueMutation(draft);
    if (onlineManager.isOnline()) await this.waitForResponse(sequence);
    const rejection = this.store.findMutation(sequence)?.rejection;
    if (rejection) {
      await this.store.removeMutation(sequence);
      throw new AppError(rejection);
    }
  }

  async retryMutation(mutation: QueuedMutation): Promise<void> {
    if (mutation.rejection) await this.store.saveMutation({ ...mutation, rejection: undefined });
    this.queues.forEach((queue) => queue.skipBackoff());
  }

  /** Also discards the edits that need a record which this one would have created. */
  discardMutation(mutation: QueuedMutation): Promise<void> {
    return this.removeMutations(
      (other) => other.sequence === mutation.sequence || dependsOn(other, mutation),
    );
  }

  /** Removes the latest first, so that no dependent mutation starts in between. */
  private async removeMutations(isSelected: (mutation: QueuedMutation) => boolean): Promise<void> {
    for (const mutation of this.store.listMutations().filter(isSelected).reverse()) {
      if (this.store.isSending(mutation.sequence)) continue;
      await this.store.removeMutation(mutation.sequence);
      if (mutation.uploadField)
        await this.files.deleteDirectory(getRecordDirectory(this.userId, mutation));
    }
  }

  private async storeFile(draft: MutationDraft, file: PickedFile): Promise<void> {
    try {
      await this.files.copyFile(file.uri, getContentPath(this.userId, draft));
    } catch (error) {
      throw new AppError({ code: 'storage' }, error);
    }
  }

  private waitForResponse(sequence: number): Promise<void> {
    return new Promise((resolve) => {
      const stopWaiting = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const checkMutation = (): void => {
        const mutation = this.store.findMutation(sequence);
        if (!mutation || mutation.rejection) stopWaiting();
      };
      const timer = setTimeout(stopWaiting, RESPONSE_TIMEOUT_MS);
      const unsubscribe = this.store.state.subscribe(checkMutation);
      checkMutation();
    });
  }
}

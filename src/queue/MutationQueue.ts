import { focusManager, onlineManager } from '@tanstack/react-query';

import { type ErrorDetails, isRetryable, toAppError } from '@/domain/errors';

import { dependsOn, type QueuedMutation, type QueueName } from './mutation';
import { MutationStore } from './MutationStore';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface MutationTransport {
  /** Resolves to the response body. */
  sendMutation: (mutation: QueuedMutation) => Promise<unknown>;
  /** Moves an accepted edit into the cache. */
  commitMutation: (mutation: QueuedMutation, response: unknown) => Promise<void>;
}

/** Sends the mutations of one queue name in order, one at a time. */
export class MutationQueue {
  private isRunning = false;
  private isBusy = false;
  private failureCount = 0;
  /** Set while the mutation with this sequence waits for its next attempt. */
  private backoff: { sequence: number; timer: ReturnType<typeof setTimeout> } | null = null;

  constructor(
    private readonly name: QueueName,
    private readonly store: MutationStore,
    private readonly transport: MutationTransport,
  ) {}

  /** Sends until the returned function is called. */
  startSending(): () => void {
    this.isRunning = true;
    const unsubscribers = [
      this.store.state.subscribe(() => void this.sendNextMutation()),
      onlineManager.subscribe(() => this.skipBackoff()),
      focusManager.subscribe(() => this.skipBackoff()),
    ];
    void this.sendNextMutation();
    return () => {
      this.isRunning = false;
      clearTimeout(this.backoff?.timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  skipBackoff(): void {
    clearTimeout(this.backoff?.timer);
    this.backoff = null;
    void this.sendNextMutation();
  }

  /** Passes over rejected mutations and those whose record or parent is not on the server yet. */
  private findNextMutation(): QueuedMutation | undefined {
    const mutations = this.store.listMutations();
    return mutations.find(
      (mutation) =>
        mutation.queue === this.name &&
        !mutation.rejection &&
        !mutations.some((other) => dependsOn(mutation, other)),
    );
  }

  private async sendNextMutation(): Promise<void> {
    if (!this.isRunning || this.isBusy || !onlineManager.isOnline()) return;
    const mutation = this.findNextMutation();
    if (!mutation || mutation.sequence === this.backoff?.sequence) return;

    this.isBusy = true;
    this.store.setProgress(mutation.sequence, 0);
    try {
      await this.attemptMutation(mutation);
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry(mutation, toAppError(error).details);
    }
    this.isBusy = false;
    // This change of state starts the next mutation.
    this.store.setProgress(mutation.sequence, undefined);
  }

  /** Throws if the mutation must be sent again. */
  private async attemptMutation(mutation: QueuedMutation): Promise<void> {
    let response: unknown;
    try {
      response = await this.transport.sendMutation(mutation);
    } catch (error) {
      const { details } = toAppError(error);
      // An expired session stops the queue, and the same user's next session resumes it.
      if (!this.isRunning || isRetryable(details) || details.status === 401) throw error;
      const isAlreadyDeleted = mutation.request.method === 'delete' && details.status === 404;
      if (!isAlreadyDeleted) return this.store.saveMutation({ ...mutation, rejection: details });
    }
    // The next session may already have loaded this mutation. Sending it twice is harmless.
    if (!this.isRunning) return;
    await this.transport.commitMutation(mutation, response);
    await this.store.removeMutation(mutation.sequence);
  }

  private scheduleRetry({ sequence }: QueuedMutation, { retryAfterMs = 0 }: ErrorDetails): void {
    if (!this.isRunning) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    clearTimeout(this.backoff?.timer);
    this.backoff = {
      sequence,
      timer: setTimeout(() => this.skipBackoff(), Math.max(delayMs, retryAfterMs)),
    };
  }
}

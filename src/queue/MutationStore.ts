import { createStore } from 'zustand';

import { AppError } from '@/domain/errors';
import { ScopedStorage } from '@/query/ScopedStorage';

import type { MutationDraft, QueuedMutation } from './mutation';

export interface MutationState {
  /** In order of sequence. */
  mutations: QueuedMutation[];
  /** By sequence, for each mutation that is being sent: the fraction of its file uploaded. */
  progress: Record<number, number | undefined>;
}

/** One user's unsent edits. Each is written to storage before it appears in the state. */
export class MutationStore {
  readonly state = createStore<MutationState>(() => ({ mutations: [], progress: {} }));
  private lastSequence = 0;

  constructor(private readonly storage: ScopedStorage) {}

  listMutations(): QueuedMutation[] {
    return this.state.getState().mutations;
  }

  findMutation(sequence: number): QueuedMutation | undefined {
    return this.listMutations().find((mutation) => mutation.sequence === sequence);
  }

  isSending(sequence: number): boolean {
    return this.state.getState().progress[sequence] !== undefined;
  }

  setProgress(sequence: number, fraction: number | undefined): void {
    this.state.setState(({ progress }) => ({ progress: { ...progress, [sequence]: fraction } }));
  }

  async loadMutations(): Promise<void> {
    const entries = await this.storage.entries();
    this.setMutations(entries.map(([, value]) => JSON.parse(value) as QueuedMutation));
    this.lastSequence = this.listMutations().at(-1)?.sequence ?? 0;
  }

  async addMutation(draft: MutationDraft): Promise<QueuedMutation> {
    this.lastSequence += 1;
    const mutation: QueuedMutation = { ...draft, formatVersion: 1, sequence: this.lastSequence };
    await this.saveMutation(mutation);
    return mutation;
  }

  async saveMutation(mutation: QueuedMutation): Promise<void> {
    try {
      await this.storage.setItem(String(mutation.sequence), JSON.stringify(mutation));
    } catch (error) {
      throw new AppError({ code: 'storage' }, error);
    }
    this.setMutations([...this.listOtherMutations(mutation.sequence), mutation]);
  }

  async removeMutation(sequence: number): Promise<void> {
    await this.storage.removeItem(String(sequence));
    this.setMutations(this.listOtherMutations(sequence));
  }

  private listOtherMutations(sequence: number): QueuedMutation[] {
    return this.listMutations().filter((mutation) => mutation.sequence !== sequence);
  }

  private setMutations(mutations: QueuedMutation[]): void {
    this.state.setState({
      mutations: mutations.sort((first, second) => first.sequence - second.sequence),
    });
  }
}

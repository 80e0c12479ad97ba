import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { CAPABILITIES, PET, USER } from './records';

export const API_URL = 'https://api.example.com';

/**
 * Answers every axios instance created after it. A GET returns the entry of resources for its path,
 * where an array is one page, or else an empty page. Writes go to handleWrite.
 */
export class FakeApi {
  private readonly adapter = new MockAdapter(axios);
  handleWrite = jest.fn(() => [204]);
  isReachable = true;

  constructor(resources = {}) {
    this.resources = { '/me': USER, '/capabilities': CAPABILITIES, '/pets': [PET], ...resources };
    this.adapter.onAny().reply(async (request) => {
      if (!this.isReachable) throw new Error('Network Error');
      if (request.method !== 'get')
        return request.url === '/me/device' ? [204] : this.handleWrite(request);
      const resource = this.resources[request.url] ?? [];
      return [
        200,
        Array.isArray(resource)
          ? { items: request.params?.done ? [] : resource, nextCursor: null }
          : resource,
      ];
    });
  }

  /** The writes so far, as "METHOD /path". */
  listWrites() {
    return this.handleWrite.mock.calls.map(([{ method, url }]) => `${method.toUpperCase()} ${url}`);
  }

  getLastWriteBody() {
    return JSON.parse(this.handleWrite.mock.lastCall[0].data);
  }

  disconnect() {
    this.isReachable = false;
    onlineManager.setOnline(false);
  }

  reconnect() {
    this.isReachable = true;
    onlineManager.setOnline(true);
  }
}

import { randomInt, randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export async function listDeliveries(recipient) {
  const response = await fetch(`${API_URL}/dev/deliveries`, {
    headers: { Accept: 'application/json' },
  });
  return (await response.json()).items.filter((item) => item.recipient === recipient);
}

export async function readLatestCode(recipient) {
  return (await listDeliveries(recipient)).at(-1).body.match(/\d{6}/)[0];
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createPhoneNumber() {
  return `+1202555${randomInt(1000, 10_000)}`;
}

export function createChipNumber() {
  return `985${randomInt(1e11, 2e11)}`;
}

/** An account and its API session, with which tests arrange and inspect server state. */
export class Owner {
  constructor(
    readonly email,
    readonly session,
  ) {}

  static async signIn(email) {
    const response = await fetch(`${API_URL}/dev/sessions?email=${email}`, { method: 'POST' });
    return new Owner(email, await response.json());
  }

  static async createAccount(displayName = 'Test Owner') {
    const owner = await Owner.signIn(createEmailAddress());
    await owner.sendRequest('PATCH', '/me', { displayName });
    return owner;
  }

  async sendRequest(method, path, body?) {
    const isForm = body instanceof FormData;
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.session.token}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  createRecord(path, fields) {
    return this.sendRequest('POST', path, { id: randomUUID(), ...fields });
  }

  async listRecords(path) {
    return (await this.sendRequest('GET', path)).items;
  }

  createPet(fields = {}) {
    return this.createRecord('/pets', { name: 'Biscuit', species: 'dog', ...fields });
  }

  async createPetWithTag(fields = {}) {
    const pet = await this.createPet(fields);
    return { pet, tag: await this.createRecord('/tags', { petId: pet.id }) };
  }

  async uploadFile(content) {
    const form = new FormData();
    form.append('file', new Blob([content]));
    return (await this.sendRequest('POST', '/files', form)).objectKey;
  }
}

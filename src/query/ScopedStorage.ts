import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage entries whose keys start with one prefix. Method names follow TanStack's interface. */
export class ScopedStorage {
  constructor(private readonly prefix: string) {}

  getItem(key: string): Promise<string | null> {
    return AsyncStorage.getItem(this.prefix + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.setItem(this.prefix + key, value);
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(this.prefix + key);
  }

  async entries(): Promise<[key: string, value: string][]> {
    const entries = await AsyncStorage.multiGet(await this.listKeys());
    return entries.flatMap(([key, value]) =>
      value === null ? [] : [[key.slice(this.prefix.length), value]],
    );
  }

  async removeAllItems(): Promise<void> {
    await AsyncStorage.multiRemove(await this.listKeys());
  }

  private async listKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

// All that is on disk is a copy of something the server has, so a failed read or write is a miss.

export async function readFromDisk<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}

/** Null removes the key. */
export async function writeToDisk(key: string, value: unknown): Promise<void> {
  const writing =
    value === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(value));
  await writing.catch(console.warn);
}

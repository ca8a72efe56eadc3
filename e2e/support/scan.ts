import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Pixels } from '@crowd/counter';
import type { Locator, Page, Request } from '@playwright/test';
import { withCamera, writeCameraFile } from './camera';
import { drawRoom } from '@crowd/counter/testing';
import { test as base, expect } from './fixtures';

/** A browser with a camera. It shows four drawn people until `film` gives it something else. */
export const test = base.extend<{ film(frames: Pixels[]): Promise<void> }, { cameraFile: string }>({
  cameraFile: [
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      await provide(join(folder, 'camera.mjpeg'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraFile }, provide) => provide(withCamera(cameraFile)),
    { scope: 'worker' },
  ],
  film: [
    async ({ cameraFile }, provide) => {
      const film = (frames: Pixels[]) => writeCameraFile(cameraFile, frames);
      await film([await drawRoom(4)]);
      await provide(film);
    },
    { auto: true },
  ],
});

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
export const countField = (page: Page): Locator => page.getByLabel('People counted');
export const confirmButton = (page: Page): Locator =>
  page.getByRole('button', { name: /^Confirm for / });

/** Anything but a read. The app registers for push as it starts, which may be a moment late. */
export const isWrite = (request: Request): boolean =>
  request.method() !== 'GET' && !request.url().endsWith('/me/push-token');

/** From now on, tells the state of every camera track that the page has opened. */
export async function watchCameraTracks(page: Page): Promise<() => Promise<string[]>> {
  const tracks = await page.evaluateHandle(() => {
    const opened: MediaStreamTrack[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      opened.push(...stream.getTracks());
      return stream;
    };
    return opened;
  });
  return () => tracks.evaluate((opened) => opened.map((track) => track.readyState));
}

/** All that the page has stored, of every kind that a browser offers. */
export async function storedBy(page: Page) {
  const { cookies, origins } = await page.context().storageState();
  const rest = await page.evaluate(async () => ({
    session: Object.keys(sessionStorage),
    databases: await indexedDB.databases(),
    caches: await caches.keys(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
  }));
  return { cookies, local: origins.flatMap(({ localStorage }) => localStorage), ...rest };
}

export { expect };

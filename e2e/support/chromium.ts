import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find((file) => existsSync(file));

/** Launch options for the Chromium in the CHROMIUM setting, else the one on PATH. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ['--disable-quic', '--disable-background-networking'],
};

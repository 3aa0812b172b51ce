import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell is first because it opens a page several times faster. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or the browser on PATH. Exits with one line when there is neither. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath !== undefined) return executablePath;
  console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
  process.exit(1);
}

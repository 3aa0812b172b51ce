import type { FileFetcher } from '../../app/src/services/media-services';
import type { FakeMediaFiles } from '../fakes/media/fake-media-files';

/** Fetches real files into `mediaFiles`, where they last until the page is reloaded. */
export function createBrowserFileFetcher(mediaFiles: FakeMediaFiles): FileFetcher {
  return {
    async fetchFile(url, path) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      const blob = await response.blob();
      const text = url.endsWith('.json') ? await blob.text() : undefined;
      mediaFiles.files[path] = { byteCount: blob.size, text, contentUrl: URL.createObjectURL(blob) };
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
      return { sha256: Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('') };
    },
  };
}

import { File } from 'expo-file-system';

import type { Logger } from '../../services/device-services';
import { MEDIA_REQUEST_TIMEOUT_MS } from '../../services/http-media-source';
import { sendHttpRequest } from '../../services/http-request';

/** `uri` is a file URI or an HTTP URL. */
export async function isAudioAvailable(uri: string, logger: Logger): Promise<boolean> {
  if (uri.startsWith('file:')) return new File(uri).exists;
  try {
    const { status } = await sendHttpRequest(uri, { method: 'HEAD', timeoutMs: MEDIA_REQUEST_TIMEOUT_MS });
    return status === 200;
  } catch (error) {
    logger.logWarning(`HEAD failed for uri=${uri}`, error);
    return false;
  }
}

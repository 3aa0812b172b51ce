import { MAX_BACKUP_BYTES } from '@remembrance/api/backup';

import { ApiError } from '../http/api-error';

const MAX_IN_FLIGHT_BYTES = 2 * MAX_BACKUP_BYTES;
const RETRY_AFTER_SECONDS = 10;

interface Transfer {
  accountId: string;
  byteCount: number;
}

function sumBytes(transfers: Transfer[]): number {
  return transfers.reduce((total, { byteCount }) => total + byteCount, 0);
}

/** Bounds the document bytes that this process holds in memory. */
export class TransferLimiter {
  private readonly transfers = new Set<Transfer>();

  /**
   * Returns a function that releases the bytes. A transfer may take half of the free bytes and an account one
   * full document, so that large or stalled transfers always leave room for smaller ones.
   */
  reserveBytes(transfer: Transfer): () => void {
    const transfers = [...this.transfers];
    const freeByteCount = MAX_IN_FLIGHT_BYTES - sumBytes(transfers);
    const accountByteCount = sumBytes(transfers.filter(({ accountId }) => accountId === transfer.accountId));
    if (transfer.byteCount > Math.min(freeByteCount / 2, MAX_BACKUP_BYTES - accountByteCount)) {
      throw new ApiError('rateLimited', `No capacity is free for a transfer of ${transfer.byteCount} bytes`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    this.transfers.add(transfer);
    return () => void this.transfers.delete(transfer);
  }
}

import { EDITIONS } from '@remembrance/content/editions/editions';
import { atom } from 'jotai/vanilla';

import { startEditionDownloadAtom } from './edition-downloads';
import { getEditionStateAtom } from './edition-files';

/** The downloads that wait for Wi-Fi. `byteCount` is what each still has to download. */
export const waitingEditionsAtom = atom((get) =>
  EDITIONS.flatMap(({ id }) => {
    const { status, byteCount, storedByteCount } = get(getEditionStateAtom(id));
    return status === 'waitingForWifi' ? [{ id, byteCount: byteCount - storedByteCount }] : [];
  }),
);

export const startWaitingEditionsAtom = atom(null, (get, set) => {
  for (const { id } of get(waitingEditionsAtom)) void set(startEditionDownloadAtom, id);
});

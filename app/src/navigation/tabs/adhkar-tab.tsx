import type { ReactNode } from 'react';

import { AdhkarListScreen } from '../../features/adhkar/list/adhkar-list-screen';

export function AdhkarTab(): ReactNode {
  return <AdhkarListScreen />;
}

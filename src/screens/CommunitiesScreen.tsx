import type { ReactNode } from 'react';

import { ScrollScreen } from '../ui/Screen';

export function CommunitiesScreen(): ReactNode {
  return <ScrollScreen>{null}</ScrollScreen>;
}

import type { ReactNode } from 'react';

import { ScrollScreen } from '../ui/Screen';

export function CodesScreen(): ReactNode {
  return <ScrollScreen>{null}</ScrollScreen>;
}

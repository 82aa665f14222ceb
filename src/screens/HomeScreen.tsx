import type { ReactNode } from 'react';

import { ScrollScreen } from '../ui/Screen';

export function HomeScreen(): ReactNode {
  return <ScrollScreen>{null}</ScrollScreen>;
}

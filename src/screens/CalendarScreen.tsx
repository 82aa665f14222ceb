import type { ReactNode } from 'react';

import { ScrollScreen } from '../ui/Screen';

export function CalendarScreen(): ReactNode {
  return <ScrollScreen>{null}</ScrollScreen>;
}

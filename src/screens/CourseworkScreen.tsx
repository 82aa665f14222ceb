import type { ReactNode } from 'react';

import { ScrollScreen } from '../ui/Screen';

export function CourseworkScreen(): ReactNode {
  return <ScrollScreen>{null}</ScrollScreen>;
}

import type { ReactNode } from 'react';

export function SilentSignInHost(): ReactNode {
  return null;
}

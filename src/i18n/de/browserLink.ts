import type { browserLink as english } from '../en/browserLink';

export const browserLink: typeof english = {};

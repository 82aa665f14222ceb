import type { authenticator as english } from '../en/authenticator';

export const authenticator: typeof english = {};

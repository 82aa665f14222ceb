import { loadFirestoreRules } from '../../backend/loadFirestoreRules';
import { getOrigin } from '../../environment';
import type { Preview } from '../Preview';

const DENY_ALL_RULES = `rules_version = '2';
service cloud.firestore { match /{path=**} { allow read, write: if false; } }`;

/** The preview's portal requests pass through the control server. */
const SERVICE_NAMES = {
  firestore: 'firestore',
  functions: 'functions',
  auth: 'auth',
  media: 'media',
  portals: 'control',
} as const;

/** Keeps the page's new requests to `server` pending, until the returned function is called. */
export async function holdRequests(
  { page, backend }: Preview,
  server: keyof typeof SERVICE_NAMES,
): Promise<() => void> {
  const { promise: released, resolve: releaseRequests } = Promise.withResolvers<void>();
  await page.route(`${getOrigin(backend.environment, SERVICE_NAMES[server])}/**`, async (route) => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}

/** Makes Firestore deny every read and write, until the returned function is called. */
export async function refuseFirestoreAccess({ backend }: Preview): Promise<() => Promise<void>> {
  await loadFirestoreRules(backend.environment, DENY_ALL_RULES);
  return () => loadFirestoreRules(backend.environment);
}

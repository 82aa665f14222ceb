import { findRegistrationPortal, type RegistrationPortal } from '@belfry/core/connectors/registry';
import { connectionSchema, type Connection } from '@belfry/core/model/connection';
import { institutionSchema, type Institution } from '@belfry/core/model/institution';
import type { RecordPatch } from '@belfry/core/model/recordPatch';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

/** The owner can write any URL into `institution`, so the server does not read that field. */
const serverConnectionSchema = connectionSchema.omit({ institution: true, portals: true });
type ServerConnection = Omit<Connection, 'institution' | 'portals'>;

export interface RegistrationConnection {
  connection: ServerConnection;
  institution: Institution;
  registrationPortal: RegistrationPortal;
}

type ConnectionLookup =
  | ({ ok: true } & RegistrationConnection)
  | { ok: false; refusal: 'not_connected' | 'not_supported' };

export async function readRegistrationConnection(
  firestore: Firestore,
  userId: string,
  connectionId: string,
): Promise<ConnectionLookup> {
  const snapshot = await firestore.doc(`connections/${connectionId}`).get();
  if (snapshot.get('userId') !== userId || snapshot.get('deleted') === true) {
    return { ok: false, refusal: 'not_connected' };
  }
  const connection = serverConnectionSchema.parse({ ...snapshot.data(), id: connectionId });
  const listing = await firestore.doc(`institutions/${connection.institutionId}`).get();
  if (!listing.exists) return { ok: false, refusal: 'not_supported' };

  const institution = institutionSchema.parse(listing.data());
  const registrationPortal = findRegistrationPortal(institution);
  if (registrationPortal === undefined) return { ok: false, refusal: 'not_supported' };
  return { ok: true, connection, institution, registrationPortal };
}

/** Fails if the connection does not exist, so that it never recreates a deleted account's data. */
export function updateConnection(
  firestore: Firestore,
  transaction: Transaction,
  connectionId: string,
  patch: RecordPatch<Pick<Connection, 'serverAuthorized' | 'serverSession'>>,
): void {
  transaction.update(firestore.doc(`connections/${connectionId}`), {
    ...patch,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

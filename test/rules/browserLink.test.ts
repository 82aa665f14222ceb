import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';

import { createUser, seedDocument, signedOutFirestore } from '../support/rules';

async function seedOwnedDocument(collectionName, fields) {
  const owner = await createUser();
  const path = `${collectionName}/${owner.userId}`;
  await seedDocument(path, { ...fields, userId: owner.userId });
  return { owner, path };
}

describe.each([
  ['a paired browser', 'pairedBrowsers', { revoked: true }, { revoked: false }],
  ['a code request', 'relayMessages', { kind: 'request' }, { origin: 'https://other.example' }],
])('%s', (_name, collectionName, fields, changes) => {
  it('is readable by its owner', async () => {
    const { owner, path } = await seedOwnedDocument(collectionName, fields);

    await assertSucceeds(getDoc(doc(owner.firestore, path)));
  });

  it('is readable by nobody else', async () => {
    const { path } = await seedOwnedDocument(collectionName, fields);

    await assertFails(getDoc(doc((await createUser()).firestore, path)));
    await assertFails(getDoc(doc(signedOutFirestore, path)));
  });

  it('cannot be created by a client', async () => {
    const { firestore, userId } = await createUser();

    await assertFails(setDoc(doc(firestore, collectionName, userId), { ...fields, userId }));
  });

  it('cannot be changed or deleted by its owner', async () => {
    const { owner, path } = await seedOwnedDocument(collectionName, fields);

    await assertFails(updateDoc(doc(owner.firestore, path), changes));
    await assertFails(deleteDoc(doc(owner.firestore, path)));
  });
});

it('hides a sealed code from its sender too', async () => {
  const { owner, path } = await seedOwnedDocument('relayMessages', { kind: 'reply' });

  await assertFails(getDoc(doc(owner.firestore, path)));
});

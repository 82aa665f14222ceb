import type { Unsubscribe } from '@belfry/core/model/primitives';
import { codeRequestSchema, type CodeRequest } from '@belfry/core/model/relayMessage';
import { collection, query, where } from 'firebase/firestore';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByScope, useAccount, type AccountScope } from '../services/scopes';
import { listenToQuery } from '../sync/listeners';

interface CodeRequests {
  /** Includes expired requests that the server has not deleted yet. */
  requests: CodeRequest[];
  status: 'connecting' | 'current' | 'failed';
}

const getRequestStore = memoizeByScope((_account: AccountScope) =>
  createStore<CodeRequests>(() => ({ requests: [], status: 'connecting' })),
);

export function startCodeRequestListener(account: AccountScope): Unsubscribe {
  const { firebase, logger } = account.services;
  const store = getRequestStore(account);
  const requestQuery = query(
    collection(firebase.firestore, 'relayMessages'),
    where('userId', '==', account.userId),
    where('kind', '==', 'request'),
  );
  return listenToQuery(requestQuery, {
    next: (snapshot) =>
      store.setState({
        requests: snapshot.docs.map((document) => codeRequestSchema.parse(document.data())),
        status: snapshot.metadata.fromCache ? 'connecting' : 'current',
      }),
    error: (error) => {
      logger.logError('Listening to code requests failed', error);
      store.setState({ status: 'failed' });
    },
  });
}

export function useCodeRequests(): CodeRequests {
  return useStore(getRequestStore(useAccount()));
}

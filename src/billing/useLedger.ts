import { ledgerEntrySchema, type LedgerEntry } from '@belfry/core/model/creditLedger';
import { collection, query, where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useAccount } from '../services/scopes';
import { useLiveDocuments, type LiveDocuments } from '../sync/useLiveDocuments';

/** The student's ledger entries, the latest first. */
export function useLedger(): LiveDocuments<LedgerEntry> {
  const { services, userId } = useAccount();
  const source = useMemo(() => {
    const entries = collection(services.firebase.firestore, 'creditLedger');
    const target = query(entries, where('userId', '==', userId));
    return { key: 'creditLedger', target, schema: ledgerEntrySchema };
  }, [services, userId]);
  const { values, ...status } = useLiveDocuments(source);
  return { ...status, values: values && [...values].sort((first, second) => second.at - first.at) };
}

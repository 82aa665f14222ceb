import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './createFunctions';
import { nodeTransport } from './portal/nodeTransport';
import { createServerServices } from './ServerServices';

export = createFunctions(
  createServerServices(initializeApp(), {
    transport: nodeTransport,
    receiptVerifier: null,
    mediaStore: null,
  }),
);

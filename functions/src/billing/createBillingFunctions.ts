import { redeemReceiptContract } from '@belfry/core/model/products';

import { createCallable, type FunctionGroup } from '../createCallable';
import type { ServerServices } from '../ServerServices';
import { redeemReceipt } from './redeemReceipt';

export function createBillingFunctions(services: ServerServices): FunctionGroup {
  return {
    redeemReceipt: createCallable(redeemReceiptContract, (userId, { receipt }) =>
      redeemReceipt(services, userId, receipt),
    ),
  };
}

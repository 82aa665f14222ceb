import { expect, it, vi } from 'vitest';

import { serverServices } from '../../test/support/server';

function runFailingOnce(message) {
  const error = Object.assign(new Error(message), { code: 3 });
  const update = vi.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
  return serverServices.firestore.runTransaction(update);
}

it('repeats a transaction that the emulator closed', async () => {
  expect(await runFailingOnce('3 INVALID_ARGUMENT: Transaction is invalid or closed.')).toBe(
    'committed',
  );
});

it('does not repeat a transaction with another invalid argument', async () => {
  await expect(runFailingOnce('3 INVALID_ARGUMENT: Document is too large.')).rejects.toThrow(
    'too large',
  );
});

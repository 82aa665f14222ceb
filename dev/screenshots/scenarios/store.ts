import { HOUR_MS } from '@belfry/core/time/durations';

import { addLedgerEntry } from '../../../functions/src/billing/addLedgerEntry';
import type { FakeBilling } from '../../fakes/fakeBilling';
import type { Preview } from '../Preview';
import { captureLoadStates, captureOffline } from '../steps/captureLoadStates';
import { capturePending } from '../steps/capturePending';

async function configureBilling(
  { page }: Preview,
  settings: Partial<FakeBilling['settings']>,
): Promise<void> {
  await page.evaluate(
    (values) => Object.assign((window.belfry.billing as FakeBilling).settings, values),
    settings,
  );
}

async function addRefundedJob({ backend }: Preview, userId: string): Promise<void> {
  const { firestore, clock } = backend.services;
  await firestore.runTransaction(async (transaction) => {
    for (const [reason, delta, ageHours] of [
      ['job_reserve', -1, 50],
      ['job_refund', 1, 26],
    ] as const) {
      const entry = { id: `${reason}_${userId}`, userId, reason, delta, jobId: null };
      addLedgerEntry(firestore, transaction, {
        ...entry,
        at: clock.getNowMs() - ageHours * HOUR_MS,
      });
    }
  });
}

async function captureRefusals(preview: Preview): Promise<void> {
  const { t } = preview;
  for (const purchaseStatus of ['cancelled', 'failed', 'pending'] as const) {
    await configureBilling(preview, { purchaseStatus });
    await preview.pressButton(t('billing.subscribe', { name: 'Pro' }));
    await preview.capture(`store-${purchaseStatus}`);
  }
  await configureBilling(preview, { restoresPro: false });
  await preview.pressButton(t('billing.restore'));
  await preview.capture('store-nothing-to-restore');
}

async function captureProductRequest(preview: Preview): Promise<void> {
  const { t, page } = preview;
  const request = await page.evaluateHandle(() => {
    const billing = window.belfry.billing as FakeBilling;
    const { promise, reject } = Promise.withResolvers<never>();
    const { getProducts } = billing;
    billing.getProducts = () => promise;
    return { billing, getProducts, reject };
  });
  await preview.openLink('belfry://store');
  await preview.capture('store-loading');
  await request.evaluate(({ billing, getProducts, reject }) => {
    billing.getProducts = getProducts;
    reject(new Error('The store is unavailable'));
  });
  await preview.waitForText(t('common.errors.unexpectedTitle'));
  await preview.capture('store-load-failed');
  await captureOffline(preview, 'store-offline');
}

async function captureEmptyHistory(preview: Preview): Promise<void> {
  const { t } = preview;
  await captureLoadStates(preview, 'store-history', () =>
    preview.pressButton(t('billing.history.open')),
  );
  await preview.waitForText(t('billing.history.emptyTitle'));
  await preview.capture('store-history-empty');
  await preview.pressButton(t('common.back'));
}

async function captureRedemptions(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await capturePending(preview, 'store-restoring', 'functions', () =>
    preview.pressButton(t('billing.restore')),
  );
  await preview.waitForText(t('billing.outcomes.restored.message'));
  await preview.capture('store-restored');

  await page.route('**/redeemReceipt', (route) => route.abort());
  await capturePending(preview, 'store-purchasing', 'functions', () =>
    preview.findText(t('billing.packs.jobs', { count: 3 })).click(),
  );
  await preview.waitForText(t('billing.outcomes.undelivered.message'));
  await preview.capture('store-undelivered');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t, page } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await captureProductRequest(preview);
  await preview.waitForText(t('billing.packs.title'));
  await preview.capture('store-free');
  await captureEmptyHistory(preview);

  await captureRefusals(preview);
  await configureBilling(preview, { purchaseStatus: 'purchased' });
  await preview.pressButton(t('billing.subscribe', { name: 'Pro' }));
  await preview.waitForText(t('billing.outcomes.purchased.message'));
  await page.getByTestId('credit-balance').scrollIntoViewIfNeeded();
  await preview.capture('store-purchased');

  await addRefundedJob(preview, userId);
  await preview.pressButton(t('billing.history.open'));
  await preview.waitForText(t('billing.history.reasons.job_refund'));
  await preview.capture('store-history');
  await preview.pressButton(t('common.back'));

  await captureRedemptions(preview);

  await preview.pressButton(t('common.back'));
  await page.evaluate(() => (window.belfry.billing = null));
  await preview.openLink('belfry://store');
  await preview.capture('store-unavailable');
}

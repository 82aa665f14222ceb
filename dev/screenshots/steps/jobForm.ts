import type { JobKind } from '@belfry/core/model/job';

import type { Preview } from '../Preview';

export async function pressText(preview: Preview, text: string): Promise<void> {
  await preview.findText(text).click();
}

/** Leads from the form to the targets of one of the student's courses. */
export async function openTargets(
  preview: Preview,
  kind: JobKind,
  courseTitle: string,
): Promise<void> {
  await preview.selectOption(preview.t(`registration.kinds.${kind}`));
  await pressText(preview, preview.t('registration.catalogue.chooseHint'));
  await pressText(preview, courseTitle);
}

export async function submitJob(preview: Preview): Promise<void> {
  await preview.pressButton(preview.t('registration.form.submit', { count: 1 }));
}

export async function waitForJobDetail(preview: Preview): Promise<void> {
  await preview.waitForText(preview.t('registration.timeline.reserved', { count: 1 }));
}

import { expect, it } from 'vitest';

import { createI18n } from '../i18n/createI18n';
import { createCourseworkFormSchema, toCourseworkFormValues } from './courseworkForm';

it.each([
  [250, true],
  [251, false],
])('counts a title of %i emoji in UTF-16 units, as the rules do', (emojiCount, isValid) => {
  const values = toCourseworkFormValues({ title: '📚'.repeat(emojiCount) }, 'UTC', 0);

  expect(createCourseworkFormSchema(createI18n('en').t).safeParse(values).success).toBe(isValid);
});

import type { Preview } from '../Preview';

export async function selectMenuItem(
  preview: Preview,
  menuLabel: string,
  itemLabel: string,
): Promise<void> {
  await preview.pressButton(menuLabel);
  await preview.page.getByRole('menuitem', { name: itemLabel }).click();
}

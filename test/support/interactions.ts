import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Selects a segment, a chip or an option of a sheet. */
export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(routeName) {
  await fireEvent.press(await screen.findByTestId(`tab-${routeName}`));
}

export async function openLink(phone, url) {
  await act(() => phone.links.emitLink(url));
}

/** Opens a `DateTimeRow` and enters `2027-01-13` or `08:00` in the fake picker. */
export async function pickDateTime(rowTitle, text) {
  await pressButton(rowTitle);
  await enterText(text.includes(':') ? 'HH:MM' : 'YYYY-MM-DD', text);
  await pressButton('Done');
}

/** Opens an `ActionMenu` and selects one of its items. */
export async function selectMenuItem(menuLabel, itemLabel) {
  await pressButton(menuLabel);
  await fireEvent.press(await screen.findByText(itemLabel));
}

// A string `name` must match exactly. Screens beneath the current one are hidden, so they never match.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** A card, by its testID. A label on the card would hide its text from TalkBack. */
export const getGroup = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

/** The topmost bottom sheet. */
export const getSheet = (page) => page.getByRole('dialog');

export const getStatusCard = (page) => getGroup(page, 'Status');

export const getTimeline = (page) => page.getByRole('list', { name: 'Timeline' });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const pressSheetButton = (page, name) => pressButton(getSheet(page), name);

export const selectOption = (scope, name) =>
  scope.getByRole('radio', { name, exact: true }).click();

export const fillField = (scope, name, text) => getField(scope, name).fill(text);

export const openTab = (page, title) =>
  page.getByRole('tab', { name: new RegExp(`^${title}`) }).click();

export async function selectMenuItem(page, name) {
  await pressButton(page, 'More options');
  await pressSheetButton(page, name);
}

/** Sets the time field with `label` to a `time` such as "2:30 PM". */
export async function selectTime(page, label, time) {
  const [hour, minute, period] = time.split(/[: ]/);
  await pressButton(page, new RegExp(`^${label}:`));
  const picker = page.getByRole('dialog', { name: label });
  for (const option of [hour, `:${minute}`, period]) await selectOption(picker, option);
  await pressButton(picker, `Use ${time}`);
}

/** Picks `file` (`{ name, mimeType, buffer }`) from the open sheet of file sources. */
export async function selectFile(page, file, source = /^Choose a file/) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressSheetButton(page, source),
  ]);
  await chooser.setFiles(file);
}

// Finds things as a person does: by role and by what they say. Screens left behind stay in the page, hidden.
export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const press = (scope, name) => button(scope, name).click();
export const type = (scope, name, value) => scope.getByRole('textbox', { name, exact: true }).fill(value);
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const text = (scope, words) =>
  scope.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
export const see = (scope, words) => text(scope, words).first().waitFor();
export const gone = (scope, words) => text(scope, words).first().waitFor({ state: 'detached' });

export async function openFromMore(page, name) {
  await openTab(page, 'More');
  await press(page, new RegExp(`^${name}`));
}

/** A habit's row on Today. */
export const row = (page, name) => page.getByRole('group', { name, exact: true });
export const seeStreak = (scope, days) => scope.getByRole('img', { name: `Streak ${days}`, exact: true }).waitFor();

/** Polls until `check` stops throwing. */
export async function eventually(check, deadline = Date.now() + 20_000) {
  try {
    return await check();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await new Promise((resolve) => setTimeout(resolve, 100));
    return eventually(check, deadline);
  }
}

export const press = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).click();
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

export async function chooseFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

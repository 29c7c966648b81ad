import { pressControl } from './app';

/** Presses `buttonName`, and answers the file picker with a file of `content`. */
export async function pickFile(page, buttonName, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  await page.getByText(name).waitFor();
}

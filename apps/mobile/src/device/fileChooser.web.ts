/** Opens the browser's own chooser, with these attributes on its input. Null if the reader backs out. */
export function chooseFile(attributes: {
  accept?: string;
  capture?: string;
}): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}

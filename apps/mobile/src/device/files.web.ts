import type { OutgoingFile, PickedFile } from './files';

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

export async function pickFile(kind: 'pdf' | 'any' = 'any'): Promise<PickedFile | null> {
  const file = await chooseFile(kind === 'pdf' ? { accept: 'application/pdf,.pdf' } : {});
  if (!file) return null;
  const read = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, uri: URL.createObjectURL(file), read };
}

export const readBytes = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export async function shareFile({ name, type, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  link.click();
  URL.revokeObjectURL(link.href);
}

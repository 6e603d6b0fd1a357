import type { OutgoingFile, PickedFile } from './fileShapes';

export function pickFile(kind: 'pdf' | 'any' = 'any'): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  if (kind === 'pdf') input.accept = 'application/pdf,.pdf';
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, size: file.size, uri: URL.createObjectURL(file) } : null);
    };
    input.click();
  });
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

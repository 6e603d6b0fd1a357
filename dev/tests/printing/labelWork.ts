import { labelSheet } from '@rafta/formats/printing';

export default async function labelWork(labels, regular, strong) {
  const fontFiles = { regular: new Uint8Array(regular), strong: new Uint8Array(strong) };
  return Array.from(await labelSheet(labels, { title: 'Etiketler', language: 'tr', fontFiles }));
}

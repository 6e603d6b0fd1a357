import type { Pixels } from '@rafta/logic/pictures';
import type { PlacedBook } from '@rafta/logic/room';
import { limitAsync, throttle } from 'es-toolkit';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter, Mesh, SRGBColorSpace } from 'three';
import { localPicture } from '@/device/localPicture';
import { readPixels } from '@/device/photoPixels';
import { currentCoverUri } from '@/entities/cover/useCoverUri';
import { photosOf } from '../models/shelving';
import type { Materials } from './Materials';

const SHEET_WIDTH = 2048;
/** A crowded stretch takes the smaller cells, which keeps its texture to about 8 MB. */
const CELLS = { large: { width: 40, height: 256 }, small: { width: 20, height: 128 } };
const MAX_LARGE_CELLS = 200;
/** The whole texture is sent again each time. */
const REDRAW_MS = 400;

/** Null where the picture cannot be had, as offline. The drawn spine then stays. */
const loadSpine = limitAsync(
  async (
    { look }: PlacedBook,
    cell: typeof CELLS.large,
    signal: AbortSignal,
  ): Promise<Pixels | null> => {
    const uri = look.photo && currentCoverUri(look.photo);
    if (!uri || signal.aborted) return null;
    return localPicture(uri)
      .then((local) => readPixels({ uri: local, ...cell }, cell.height))
      .catch(() => null);
  },
  4,
);

/** The photographed spines among these books, in one draw call. Disposing of its geometry frees all. */
export function spinePhotos(
  all: readonly PlacedBook[],
  materials: Materials,
  redraw: () => void,
): Mesh | null {
  const books = all.filter(({ look }) => look.photo);
  if (books.length === 0) return null;
  const cell = books.length > MAX_LARGE_CELLS ? CELLS.small : CELLS.large;
  const columns = Math.min(books.length, Math.floor(SHEET_WIDTH / cell.width));
  const [width, height] = [columns * cell.width, Math.ceil(books.length / columns) * cell.height];
  const cornerOf = (index: number): [number, number] => [
    (index % columns) * cell.width,
    Math.floor(index / columns) * cell.height,
  ];

  const data = new Uint8Array(4 * width * height);
  const sheet = new DataTexture(data, width, height);
  sheet.colorSpace = SRGBColorSpace;
  sheet.generateMipmaps = true;
  sheet.minFilter = LinearMipmapLinearFilter;
  sheet.magFilter = LinearFilter;
  sheet.needsUpdate = true;

  const loading = new AbortController();
  const { signal } = loading;
  const show = throttle(
    () => {
      sheet.needsUpdate = true;
      redraw();
    },
    REDRAW_MS,
    { signal },
  );
  async function fillCell(book: PlacedBook, index: number): Promise<void> {
    const pixels = await loadSpine(book, cell, signal);
    if (!pixels) return;
    const [x, y] = cornerOf(index);
    const line = 4 * cell.width;
    for (let row = 0; row < cell.height; row += 1) {
      data.set(pixels.data.subarray(row * line, (row + 1) * line), 4 * ((y + row) * width + x));
    }
    show();
  }
  void Promise.all(books.map(fillCell));

  // Half a pixel in, so that no neighbour's colour bleeds over.
  const geometry = photosOf(books, (index) => {
    const [x, y] = cornerOf(index);
    return [
      (x + 0.5) / width,
      (y + 0.5) / height,
      (cell.width - 1) / width,
      (cell.height - 1) / height,
    ];
  });
  const material = materials.photos(sheet);
  geometry.addEventListener('dispose', () => {
    loading.abort();
    sheet.dispose();
    material.dispose();
  });
  return new Mesh(geometry, material);
}

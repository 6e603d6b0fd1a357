import { expect, test } from 'vitest';
import reshelve from '../inspect/kinds/reshelve';

const SHELF = `Title,Author
Çalıkuşu,Reşat Nuri Güntekin
Huzur,Ahmet Hamdi Tanpınar
Kar,Orhan Pamuk
Cemile,Cengiz Aytmatov`;

const read = (by) => reshelve.read({ path: 'raf.csv', bytes: Buffer.from(SHELF), options: { by } });

test('gives the fewest moves, by the Turkish alphabet', async () => {
  expect(await read('title')).toEqual({ moves: [{ title: 'Cemile', after: null }] });
  expect((await read('author')).moves).toHaveLength(2);
});

test('names the orders when given another', () => expect(read('weight')).rejects.toThrow('author'));

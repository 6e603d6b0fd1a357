import { ratedBook } from '@rafta/logic/librarian';
import { orderedBooks } from '@rafta/logic/shelving';
import { searchCatalogue } from '@rafta/types/endpoints/catalogue';
import { listSharedBooks, share } from '@rafta/types/endpoints/circles';
import { getProfile, getStats } from '@rafta/types/endpoints/community';
import { askLibrarian } from '@rafta/types/endpoints/librarian';
import { listBorrowed } from '@rafta/types/endpoints/loans';
import { uploadCover } from '@rafta/types/endpoints/media';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { SimulatedDevice } from '../../../../dev/harness/simulatedDevice';
import { FIELD_CASES } from '../../../../packages/formats/tests/fieldSamples';
import { learnEditions } from '../../src/server/modules/catalogue/own/learnEditions';
import { deleteUnusedCovers } from '../../src/server/modules/media/coverCleanup';
import { DAY } from '../../src/server/platform/services/clock';
import {
  about,
  circleOf,
  edit,
  loanTo,
  newReader,
  newReaders,
  record,
  removal,
} from '../people/support';
import { serverForFile } from '../support/useServer';

const server = await serverForFile();

const deviceOf = ({ call }) => new SimulatedDevice(call).start();
const shareWith = (circle, { call }, { entity, entityId }) =>
  call(share, { params: { circleId: circle.id, kind: entity, itemId: entityId } });

function shelvedBook() {
  const room = record('room', { name: 'Salon' });
  const bookcase = record('bookcase', { roomId: room.entityId, name: 'Köşe' });
  const shelf = record('shelf', { bookcaseId: bookcase.entityId });
  const book = record('book', { title: 'Huzur', shelfId: shelf.entityId });
  return { shelf, book, edits: [room, bookcase, shelf, book] };
}

it('carries every field of the table to another device', async () => {
  const reader = await newReader(server);
  const [phone, tablet] = [await deviceOf(reader), await deviceOf(reader)];
  const books = FIELD_CASES.map(([, details]) => record('book', { title: 'Huzur', ...details }));
  await phone.save(books);
  for (const device of [phone, tablet]) await device.sync();
  expect(books.map(({ entityId }) => tablet.library.row('book', entityId))).toMatchObject(
    books.map(({ set }) => set),
  );
});

it('keeps a price with its currency, and a cleared detail cleared, across two devices', async () => {
  const reader = await newReader(server);
  const book = record('book', { title: 'Huzur', price: 10, currency: 'TRY', signed: true });
  await reader.push(book);
  const [phone, tablet] = [await deviceOf(reader), await deviceOf(reader)];
  for (const device of [phone, tablet]) await device.sync();
  await phone.save([edit(book, { currency: 'USD', signed: false })]);
  await tablet.save([edit(book, { price: 450, binding: 'leather' })]);
  for (const device of [phone, tablet, phone]) await device.sync();
  const { price, currency, ...rest } = phone.library.row('book', book.entityId);
  expect(['10 USD', '450 TRY']).toContain(`${price} ${currency}`);
  expect(rest).toMatchObject({ signed: false, binding: 'leather' });
});

it('returns a book sold by mistake to its shelf, or to Unplaced if that has gone', async () => {
  const reader = await newReader(server);
  const { shelf, book, edits } = shelvedBook();
  const [sold, owned] = ['sold', 'owned'].map((ownership) => edit(book, { ownership }));
  await reader.push(...edits);
  await reader.push(sold, owned);
  expect(await reader.fieldsOf(book)).toMatchObject({
    ownership: 'owned',
    shelfId: shelf.entityId,
  });

  for (const change of [sold, removal(shelf), owned]) await reader.push(change);
  const phone = await deviceOf(reader);
  await phone.sync();
  expect(orderedBooks(phone.library, null)).toMatchObject([{ title: 'Huzur' }]);
});

it('shows a circle only the printed books that are at home', async () => {
  const [owner, friend] = await newReaders(server, 2);
  const circle = await circleOf(owner, friend);
  const { shelf, book, edits } = shelvedBook();
  const single = record('book', { title: 'Kar' });
  await owner.push(...edits, single);
  for (const item of [shelf, single]) await shareWith(circle, owner, item);
  const titles = async () =>
    (await friend.call(listSharedBooks, { query: {} })).books.map(({ title }) => title);

  await owner.push(edit(book, { format: 'ebook' }), edit(single, { ownership: 'sold' }));
  expect(await titles()).toEqual([]);
  await owner.push(edit(book, { format: 'print' }));
  await owner.push(edit(single, { ownership: 'owned' }));
  expect(await titles()).toEqual(['Huzur', 'Kar']);
});

it('tells nobody else of a copy, even where five readers describe it alike', async () => {
  const isbn = '9786053755111';
  const copy = {
    binding: 'leather',
    condition: 'likeNew',
    signed: true,
    acquiredOn: '1987-03',
    acquiredFrom: 'Gizli sahaf',
    price: 4321.5,
    currency: 'CHF',
    copyNote: 'Gizli ithaf',
  };
  const coverUrl = '/api/media/covers/gizli_fotograf_1234567';
  const book = record('book', { title: 'Işıklı Oda', authors: ['Ada Er'], isbn, ...copy });
  const readers = await newReaders(server, 5);
  for (const reader of readers) {
    await reader.push(book, record('bookPhoto', { bookId: book.entityId, coverUrl }));
  }
  const [owner, friend] = readers;
  const circle = await circleOf(owner, friend);
  await shareWith(circle, owner, book);
  await owner.push(loanTo(friend, circle, book));
  await learnEditions.run(server.context);
  const phone = await deviceOf(owner);
  await phone.sync();
  const sent = ratedBook(phone.library, phone.library.row('book', book.entityId));
  await owner.call(askLibrarian, {
    body: { kind: 'recommend', consent: true, books: [{ ...sent, ...copy }] },
  });

  const naming = [
    await friend.call(listSharedBooks, { query: {} }),
    await friend.call(listBorrowed),
    await friend.call(searchCatalogue, { query: { isbn } }),
    await friend.call(getStats),
    sent,
    await server.control('/model'),
  ].map((reply) => JSON.stringify(reply));
  for (const reply of naming) expect(reply).toContain('Ada Er');
  const profile = JSON.stringify(await friend.call(getProfile, about(owner)));
  expect([...naming, profile].join()).not.toMatch(
    /gizli|leather|likeNew|"signed"|1987-03|4321\.5|"CHF"/i,
  );
});

async function uploadPlain(reader, background) {
  const picture = sharp({ create: { width: 20, height: 20, channels: 3, background } });
  return (await reader.call(uploadCover, { body: await picture.png().toBuffer() })).coverUrl;
}

it('keeps a spine’s picture until another replaces it', async () => {
  const reader = await newReader(server);
  const urls = [await uploadPlain(reader, 'red'), await uploadPlain(reader, 'blue')];
  const book = record('book', { title: 'Huzur', spineUrl: urls[0] });
  await reader.push(book);
  await reader.push(edit(book, { spineUrl: urls[1] }));
  await server.clock.advance(31 * DAY);
  await deleteUnusedCovers.run(server.context);
  const replies = await Promise.all(urls.map((url) => fetch(server.url + url)));
  expect(replies.map(({ status }) => status)).toEqual([404, 200]);
});

it('keeps a copy’s photo on the server until it is deleted for good', async () => {
  const reader = await newReader(server);
  const book = record('book', { title: 'Huzur' });
  const photos = [];
  for (const background of ['white', 'black']) {
    const coverUrl = await uploadPlain(reader, background);
    photos.push(record('bookPhoto', { bookId: book.entityId, coverUrl }));
  }
  await reader.push(book, ...photos, removal(photos[1]));
  await server.clock.advance(31 * DAY);
  await deleteUnusedCovers.run(server.context);
  const replies = await Promise.all(photos.map(({ set }) => fetch(server.url + set.coverUrl)));
  expect(replies.map(({ status }) => status)).toEqual([200, 404]);
});

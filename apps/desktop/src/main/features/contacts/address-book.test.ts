import { expect, it } from 'vitest';
import { createAddressBook } from './address-book';
import { createAddressParser } from './address-parser';

const createContact = (name, ...numbers) => ({
  id: name,
  name,
  avatarId: null,
  numbers: numbers.map((number) => ({ number, label: 'Mobile' })),
});
const addressBook = createAddressBook(
  [
    createContact('Emma Ross', '07700 900123', '+44 7700 900123'),
    createContact('José Martín', '07700 900456'),
  ],
  createAddressParser('GB'),
);
const searchNames = (query) => addressBook.search(query, 8).map(({ displayName }) => displayName);

it('ignores case, accents and word order', () => {
  expect(searchNames('MARTIN jose')).toEqual(['José Martín']);
});

it('ranks the start of a name above its middle', () => {
  expect(searchNames('ma')).toEqual(['José Martín', 'Emma Ross']);
});

it('lists two spellings of a contact’s number once', () => {
  expect(searchNames('emma')).toEqual(['Emma Ross']);
});

it('finds part of a number typed with its trunk prefix', () => {
  expect(searchNames('07700 9004')).toContain('José Martín');
});

it('offers a complete number that no contact has', () => {
  expect(addressBook.search('07700900999', 8)).toMatchObject([
    { address: '+447700900999', isContact: false },
  ]);
});

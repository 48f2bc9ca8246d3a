import { describe, expect, it } from 'vitest';
import { findWebUrl, getUrlHost, MAX_URL_LENGTH, offerLink, parseWebUrl } from './links';

describe('parseWebUrl', () => {
  it.each([
    ['  HTTPS://Example.com/Path \n', 'https://example.com/Path'],
    ['example.com/a b?q=1#top', 'https://example.com/a%20b?q=1#top'],
    ['example.com:8443', 'https://example.com:8443/'],
    ['http://localhost:3000', 'http://localhost:3000/'],
    ['bücher.example/ü', 'https://xn--bcher-kva.example/%C3%BC'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseWebUrl(input)).toBe(expected);
  });

  it.each([
    '',
    'two words',
    'https://',
    'javascript:alert(1)',
    'file:///home/maya/notes.txt',
    'mailto:maya@example.com',
    'maya@example.com',
    'com.example.app://open',
  ])('refuses %j', (input) => {
    expect(() => parseWebUrl(input)).toThrow(expect.objectContaining({ code: 'link_invalid' }));
  });

  it('refuses a URL one character past the limit', () => {
    const url = 'https://example.com/'.padEnd(MAX_URL_LENGTH, 'a');
    expect(parseWebUrl(url)).toBe(url);
    expect(() => parseWebUrl(`${url}a`)).toThrow(
      expect.objectContaining({ code: 'link_too_long' }),
    );
  });
});

describe('findWebUrl', () => {
  it.each([
    ['Read this: https://example.com/a.', 'https://example.com/a'],
    ['(see https://example.com/a)', 'https://example.com/a'],
    ['See https://example.com/Mercury_(planet)', 'https://example.com/Mercury_(planet)'],
    ['https://example.com/Yahoo!', 'https://example.com/Yahoo!'],
    ['これhttps://example.com/a。見て', 'https://example.com/a'],
    ['No link in notes.txt', null],
  ])('finds in %j the URL %s', (text, expected) => {
    expect(findWebUrl(text)).toBe(expected);
  });
});

it('names the real host of a URL with user information', () => {
  expect(getUrlHost('https://bank.example@other.example/')).toBe('other.example');
});

it('rejects an offer whose scheme is not http or https', () => {
  expect(offerLink.params.safeParse({ url: 'file:///notes.txt' }).success).toBe(false);
});

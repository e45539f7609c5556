import { describe, expect, it } from 'vitest';
import { formatContactUrl, parseContactUrl } from './contactUrls.js';

describe('parseContactUrl', () => {
  it.each([
    ['(212) 555-0142', 'tel:212-555-0142'],
    ['212.555.0142', 'tel:212-555-0142'],
    ['\u202a+1 212\u2011555\u20110142\u202c', 'tel:+1-212-555-0142'],
    ['tel:+12125550142', 'tel:+12125550142'],
    ['hello@example.com', 'mailto:hello@example.com'],
    ['Mailto:hello@example.com', 'mailto:hello@example.com'],
    ['example.com', 'https://example.com'],
    ['www.café.example/menu?day=1', 'https://www.café.example/menu?day=1'],
    ['example.com/@bakery', 'https://example.com/@bakery'],
    ['Https://example.com', 'https://example.com'],
    ['http://example.com:8080', 'http://example.com:8080'],
  ])('converts %s to %s', (text, expectedUrl) => {
    expect(parseContactUrl(text)).toBe(expectedUrl);
  });

  it.each([
    'javascript:window.alert(1)',
    'file:///notes.txt',
    'intent://example.com',
    'ftp://example.com',
    'https://user@example.com',
    'https://',
    'ask at the desk',
    '12',
  ])('returns null for %s', (text) => {
    expect(parseContactUrl(text)).toBeNull();
  });
});

describe('formatContactUrl', () => {
  it.each(['tel:+12125550142', 'mailto:hello@example.com', 'https://example.com/menu', 'http://example.com'])(
    'returns text that parses back to %s',
    (contactUrl) => {
      expect(parseContactUrl(formatContactUrl(contactUrl))).toBe(contactUrl);
    },
  );
});

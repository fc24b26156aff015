import { readServerAddress } from './serverAddress';

test.each([
  [' https://Logbook.Example.org/ ', 'https://logbook.example.org'],
  ['logbook.example.org', 'https://logbook.example.org'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['https://example.org/logbook//', 'https://example.org/logbook'],
  ['', undefined],
  ['two words', undefined],
  ['ftp://example.org', undefined],
  ['https://name:secret@example.org', undefined],
  ['https://example.org/?page=1', undefined],
])('the typed address %j is %j', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});

import { mailLink, phoneLink, webLink } from './contact.ts';

test.each([
  ['https://camping.example/a?b=c', 'https://camping.example/a?b=c'],
  [' HTTP://camping.example ', 'http://camping.example'],
  ['www.müritz.example/preise', 'https://www.müritz.example/preise'],
  ['javascript:alert(1)', undefined],
  ['javascript://camping.example/%0Aalert(1)', undefined],
  ['file:///etc/hosts', undefined],
  ['intent://camping.example', undefined],
  ['ask at reception', undefined],
  ['', undefined],
])('the website "%s" opens %s', (text, link) => {
  expect(webLink(text)).toBe(link);
});

test.each([
  ['+49 (0)30 123-456', 'tel:+4930123456'],
  ['(0575) 12/34', 'tel:05751234'],
  ['Anna: +39 0575 1234, or 0575 9999', 'tel:+3905751234'],
  ['*21*123#', undefined],
  ['none', undefined],
])('the phone number "%s" dials %s', (text, link) => {
  expect(phoneLink(text)).toBe(link);
});

test('an email address and its subject cannot add headers', () => {
  expect(mailLink('a@b.example?bcc=c', 'QC 1&cc=d')).toBe(
    'mailto:a@b.example%3Fbcc%3Dc?subject=QC%201%26cc%3Dd'
  );
  expect(mailLink('reception')).toBeUndefined();
});

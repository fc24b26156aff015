// Sets the characters that keyboards lack in the given help and locale files.
import { readFileSync, writeFileSync } from 'node:fs';

const isFrench = (path: string) => /(^|[\\/])fr([\\/]|\.json$)/.test(path);

for (const path of process.argv.slice(2)) {
  let text = readFileSync(path, 'utf8')
    .replaceAll("'", '’')
    .replaceAll('...', '…');
  if (isFrench(path)) {
    text = text
      .replace(/ (?=[;?!])/g, '\u202f')
      .replace(/ (?=[:»%€])|(?<=«) /g, '\u00a0');
  }
  writeFileSync(path, text);
}

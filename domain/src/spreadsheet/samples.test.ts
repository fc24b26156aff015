import { readFileSync } from 'node:fs';

import { read } from './testing/read.ts';

interface Expected {
  accommodations?: object[];
  problemRows?: number[];
  asks?: string;
}

const SAMPLES_DIR = process.env.SAMPLES_DIR;
const sample = (name: string) =>
  readFileSync(`${SAMPLES_DIR}/accommodations/${name}`);

if (SAMPLES_DIR) {
  const { files } = JSON.parse(sample('expected.json').toString());
  test.each(Object.entries<Expected>(files))(
    '%s gives what is expected',
    (name, { accommodations = [], problemRows = [], asks }) => {
      const { found, problems, questions } = read(sample(name));
      expect(found).toMatchObject(accommodations);
      expect(problems.map(({ row }) => row)).toEqual(problemRows);
      expect(questions.map(({ kind }) => kind)).toEqual(
        asks ? ['dateOrder'] : []
      );
    }
  );
} else {
  test.skip('the sample spreadsheets need SAMPLES_DIR', () => {});
}

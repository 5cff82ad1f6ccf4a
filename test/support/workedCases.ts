import fs from 'node:fs';
import path from 'node:path';

const CASES_DIRECTORY = path.resolve('test/fixtures/cases');

export const WORKED_CASES = fs
  .readdirSync(CASES_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.json'))
  .map((name) => ({
    name,
    ...JSON.parse(fs.readFileSync(path.join(CASES_DIRECTORY, name), 'utf8')),
  }));

import fs from 'node:fs';
import path from 'node:path';

const CASES_DIRECTORY = path.resolve('test/fixtures/cases');

export const WORKED_CASES = fs.readdirSync(CASES_DIRECTORY).map((fileName) => ({
  name: path.basename(fileName, '.json'),
  ...JSON.parse(fs.readFileSync(path.join(CASES_DIRECTORY, fileName), 'utf8')),
}));

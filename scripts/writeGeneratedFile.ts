import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes `contents`. With --check, sets exit code 1 if the file differs, and writes nothing. */
export function writeGeneratedFile(filePath: string, contents: string, npmScript: string): void {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, contents);
  } else if (readFileSync(filePath, 'utf8') !== contents) {
    console.error(`${path.relative('.', filePath)} is out of date. Run \`npm run ${npmScript}\`.`);
    process.exitCode = 1;
  }
}

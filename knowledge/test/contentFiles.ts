import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.join(__dirname, '../content');

/** Returns `[fileName, record]` rows for `test.each`, from one content file or directory. */
export function readRecords(contentPath) {
  const fileNames = contentPath.endsWith('.json')
    ? [contentPath]
    : readdirSync(path.join(CONTENT_DIRECTORY, contentPath)).map(
        (name) => `${contentPath}/${name}`,
      );
  return fileNames.flatMap((fileName) => {
    const json = JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8'));
    return [json].flat().map((record) => [fileName, record]);
  });
}

/** Returns one "file: id.field: message" line per schema violation. */
export function findSchemaErrors(contentPath, schema) {
  return readRecords(contentPath).flatMap(([fileName, record]) =>
    (schema.safeParse(record).error?.issues ?? []).map(
      (issue) => `${fileName}: ${[record.id, ...issue.path].join('.')}: ${issue.message}`,
    ),
  );
}

/** Returns one line per id in `field` that `collection` lacks. */
export function findBrokenLinks(contentPath, field, getIds, collection) {
  return readRecords(contentPath).flatMap(([fileName, record]) =>
    getIds(record)
      .filter((id) => !collection.findById(id))
      .map((id) => `${fileName}: ${record.id}.${field}: unknown id "${id}"`),
  );
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

import fc from 'fast-check';
import { SAMPLE_BACKUP_TEXT } from '../../test/fixtures/sampleRecords';
import { mergeBackups } from '../src/lib/backup/mergeBackups';
import { parseBackup } from '../src/lib/backup/parseBackup';

const SAMPLE = JSON.parse(SAMPLE_BACKUP_TEXT);
const SAMPLE_CHAT = SAMPLE.history.find(({ tool }) => tool === 'chat');

const createBackupWithNote = (note) => ({
  ...SAMPLE,
  favourites: [{ ...SAMPLE.favourites[0], note }],
});

function createBackupWithMessageTimes(times) {
  const messages = times.map((time) => ({
    role: 'user',
    text: `Message ${time}`,
    citations: [],
    at: new Date(time).toISOString(),
  }));
  return { ...SAMPLE, history: [{ ...SAMPLE_CHAT, messages }] };
}

describe('parseBackup', () => {
  test.each([
    ['as exported', SAMPLE_BACKUP_TEXT],
    ['with a byte order mark', `\uFEFF${SAMPLE_BACKUP_TEXT}`],
    ['with Windows line endings', SAMPLE_BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ])('reads every field of a version 1 file %s', (_description, text) => {
    expect(parseBackup(text)).toEqual(SAMPLE);
  });

  test.each([
    ['an empty file', '', 'foreign'],
    ['a JSON array', '[]', 'foreign'],
    ['a record of the wrong shape', JSON.stringify({ ...SAMPLE, people: [{ id: 1 }] }), 'damaged'],
    ['a later format version', JSON.stringify({ app: 'fragrant-path', formatVersion: 2 }), 'newer'],
  ])('rejects %s', (_description, text, code) => {
    expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code }));
  });
});

describe('mergeBackups', () => {
  test('joins two different notes', () => {
    expect(
      mergeBackups(createBackupWithNote('Local'), createBackupWithNote('Imported')).favourites[0]
        .note,
    ).toBe('Local\nImported');
  });

  test('keeps two notes that exceed the limit together as a draft', () => {
    const [localNote, importedNote] = ['a'.repeat(300), 'b'.repeat(300)];
    expect(
      mergeBackups(createBackupWithNote(localNote), createBackupWithNote(importedNote)),
    ).toMatchObject({
      favourites: [{ note: localNote }],
      drafts: { texts: { 'oil:lavender': `${localNote}\n${importedNote}` } },
    });
  });

  test('takes the longer version of a continued chat', () => {
    const imported = createBackupWithMessageTimes([1, 2]);
    expect(mergeBackups(createBackupWithMessageTimes([1]), imported).history).toEqual(
      imported.history,
    );
  });

  test('keeps both versions of a chat that diverged', () => {
    expect(
      mergeBackups(createBackupWithMessageTimes([1, 2]), createBackupWithMessageTimes([1, 3]))
        .history,
    ).toHaveLength(2);
  });

  test('keeps the cautions of a person from both devices', () => {
    const imported = { ...SAMPLE, people: [{ ...SAMPLE.people[0], cautions: ['asthma'] }] };
    expect(mergeBackups(SAMPLE, imported).people[0].cautions).toEqual(['anticoagulants', 'asthma']);
  });

  test('is idempotent', () => {
    const backupArbitrary = fc
      .tuple(
        fc.string({ maxLength: 400, size: 'max' }),
        fc.array(fc.nat(3), { minLength: 1, maxLength: 3 }),
      )
      .map(([note, times]) => ({
        ...createBackupWithNote(note),
        history: createBackupWithMessageTimes(times).history,
      }));
    const property = fc.property(backupArbitrary, backupArbitrary, (local, imported) => {
      const merged = mergeBackups(local, imported);
      expect(mergeBackups(merged, imported)).toEqual(merged);
    });
    fc.assert(property, { seed: 20 });
  });
});

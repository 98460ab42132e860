import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import type { Backup } from '../../types/backup';
import type { ChatSession, HistoryRecord } from '../../types/history';
import { MAX_NOTE_LENGTH, type Favourite, type Person } from '../../types/records';

function mergeById<Item extends { id: string }>(
  localItems: Item[],
  importedItems: Item[],
  resolveConflict: (local: Item, imported: Item) => Item[],
): Item[] {
  const itemsById = new Map(localItems.map((item) => [item.id, item]));
  for (const imported of importedItems) {
    const local = itemsById.get(imported.id);
    for (const item of local ? resolveConflict(local, imported) : [imported]) {
      // A copy made by an earlier import may have changed since, so it is not overwritten.
      if (item.id === imported.id || !itemsById.has(item.id)) itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

function mergeFavourite(local: Favourite, imported: Favourite): Favourite[] {
  if (local.note.includes(imported.note)) return [local];
  const note = imported.note.includes(local.note)
    ? imported.note
    : `${local.note}\n${imported.note}`;
  return [{ ...local, note }];
}

function mergePerson(local: Person, imported: Person): Person[] {
  return [{ ...local, cautions: removeDuplicates([...local.cautions, ...imported.cautions]) }];
}

function startsWithMessages(session: ChatSession, prefix: ChatSession): boolean {
  return prefix.messages.every(({ at }, index) => session.messages[index]?.at === at);
}

/** A chat that was continued differently on two devices is kept in both versions. */
function mergeHistoryRecord(local: HistoryRecord, imported: HistoryRecord): HistoryRecord[] {
  if (!('messages' in local && 'messages' in imported) || startsWithMessages(local, imported))
    return [local];
  if (startsWithMessages(imported, local)) return [imported];
  const lastMessageTime = Date.parse(imported.messages[imported.messages.length - 1].at);
  return [local, { ...imported, id: `${imported.id}${lastMessageTime.toString(36)}` }];
}

/** Adds `imported` to `local`. Merging the same backup twice changes nothing. */
export function mergeBackups(local: Backup, imported: Backup): Backup {
  const favourites = mergeById(local.favourites, imported.favourites, mergeFavourite);
  // Two notes that do not fit in one become a draft, which the note editor asks the user to shorten.
  const overlongFavourites = favourites.filter(({ note }) => note.length > MAX_NOTE_LENGTH);
  const noteDrafts = Object.fromEntries(overlongFavourites.map(({ id, note }) => [id, note]));
  return {
    ...local,
    settings: {
      textScale:
        local.settings.textScale === 1 ? imported.settings.textScale : local.settings.textScale,
      activePersonId: local.settings.activePersonId ?? imported.settings.activePersonId,
    },
    favourites: mergeById(
      local.favourites,
      favourites.filter(({ id }) => !(id in noteDrafts)),
      (_local, merged) => [merged],
    ),
    people: mergeById(local.people, imported.people, mergePerson),
    shelf: { oilIds: removeDuplicates([...local.shelf.oilIds, ...imported.shelf.oilIds]) },
    drafts: {
      texts: { ...imported.drafts.texts, ...noteDrafts, ...local.drafts.texts },
      assessmentAnswers: {
        ...imported.drafts.assessmentAnswers,
        ...local.drafts.assessmentAnswers,
      },
    },
    history: mergeById(local.history, imported.history, mergeHistoryRecord),
  };
}

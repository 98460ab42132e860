import type { ReactElement } from 'react';
import { setTextDraft, useTextDraft } from '../../store/draftStore';
import { getFavouriteId, saveFavourite, useFavourite } from '../../store/favouriteStore';
import { MAX_NOTE_LENGTH, type FavouriteTarget } from '../../types/records';
import { Card } from '../base/Card';
import { TextField } from '../base/TextField';
import { RedFlagBanner } from './UrgentBanner';

/** Saves as the user types. Text over the limit is kept as a draft instead of being cut. */
export function NoteEditor(target: FavouriteTarget): ReactElement {
  const favouriteId = getFavouriteId(target);
  const savedNote = useFavourite(target)?.note ?? '';
  const note = useTextDraft(favouriteId) || savedNote;

  const changeNote = (text: string): void => {
    const isTooLong = text.length > MAX_NOTE_LENGTH;
    setTextDraft(favouriteId, isTooLong ? text : '');
    saveFavourite(target, isTooLong ? savedNote : text);
  };
  const counter = `${note.length}/${MAX_NOTE_LENGTH}`;
  return (
    <Card>
      <TextField
        multiline
        label="My note"
        placeholder="What did you notice?"
        value={note}
        onChangeText={changeNote}
        hint={`${counter}. Saved to Favourites as you type.`}
        error={
          note.length > MAX_NOTE_LENGTH ? `${counter}. Too long: shorten it to save it.` : undefined
        }
      />
      <RedFlagBanner text={note} />
    </Card>
  );
}

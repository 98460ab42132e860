import { useState, type ReactElement } from 'react';
import { setTextDraft, useTextDraft } from '../../store/draftStore';
import {
  favouriteStore,
  getFavouriteId,
  saveFavourite,
  useFavourite,
} from '../../store/favouriteStore';
import type { FavouriteTarget } from '../../types/records';
import { IconButton } from '../base/Button';
import { ConfirmDialog } from '../base/ConfirmDialog';

export function FavouriteButton(target: FavouriteTarget): ReactElement {
  const favouriteId = getFavouriteId(target);
  const favourite = useFavourite(target);
  const noteDraft = useTextDraft(favouriteId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!favourite)
    return (
      <IconButton
        icon="heart"
        label="Add to favourites"
        onPress={() => saveFavourite(target, '')}
      />
    );

  const removeFavourite = (): void => {
    setIsConfirming(false);
    setTextDraft(favouriteId, '');
    favouriteStore.deleteRecord(favouriteId);
  };
  const hasNote = (noteDraft || favourite.note).trim() !== '';
  return (
    <>
      <IconButton
        icon="heart"
        isFilled
        color="pink"
        label="Remove from favourites"
        onPress={hasNote ? () => setIsConfirming(true) : removeFavourite}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete your note too?"
          message="Removing this favourite also deletes the note you wrote on it."
          confirmLabel="Remove both"
          cancelLabel="Keep them"
          onConfirm={removeFavourite}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

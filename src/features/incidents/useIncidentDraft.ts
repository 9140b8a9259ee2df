import { useSaveErrorToast } from '../../shared/hooks/useSaveErrorToast';
import { useServices } from '../../shared/services/ServicesContext';
import { useStoredValue } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';
import { createDraft, defineDraft, hasChanges, type DraftOrigin, type IncidentDraft } from './drafts';

export interface DraftEditor {
  draft: IncidentDraft;
  /** Shows the changes at once, and resolves when they are stored or the failure is on screen. */
  updateDraft: (changes: Partial<IncidentDraft>) => Promise<void>;
  /** Appends the photos from `pickPhotoIds`. `draft.isPickerOpen` is true meanwhile. */
  addPhotos: (pickPhotoIds: () => Promise<string[]>) => Promise<void>;
  removePhoto: (photoId: string) => Promise<void>;
  discardDraft: () => Promise<void>;
}

/** Stores every change, so that the draft survives the end of the process. */
export function useIncidentDraft(origin: DraftOrigin): DraftEditor {
  const { values } = useSession();
  const { photos } = useServices();
  const showSaveError = useSaveErrorToast();
  const definition = defineDraft(origin);
  const [storedDraft] = useStoredValue(definition);
  const getDraft = (): IncidentDraft => values.get(definition) ?? createDraft(origin);

  function storeChanges(changes: Partial<IncidentDraft>): Promise<void> {
    const draft = { ...getDraft(), ...changes };
    return hasChanges(draft) ? values.set(definition, draft) : values.remove(definition);
  }

  function updateDraft(changes: Partial<IncidentDraft>): Promise<void> {
    return storeChanges(changes).catch(showSaveError);
  }

  async function deleteFiles(photoIds: string[]): Promise<void> {
    await Promise.all(photoIds.map((photoId) => photos.deletePhoto(photoId)));
  }

  async function addPhotos(pickPhotoIds: () => Promise<string[]>): Promise<void> {
    await updateDraft({ isPickerOpen: true });
    let addedIds: string[] = [];
    try {
      addedIds = await pickPhotoIds();
    } finally {
      const draft = values.get(definition);
      // The user can discard the draft while the photos are being downscaled.
      await (draft
        ? updateDraft({ isPickerOpen: false, photoIds: [...draft.photoIds, ...addedIds] })
        : deleteFiles(addedIds));
    }
  }

  // Both write the draft before they delete a file, so that no stored draft names a deleted photo.
  async function removePhoto(photoId: string): Promise<void> {
    await storeChanges({ photoIds: getDraft().photoIds.filter((id) => id !== photoId) });
    await deleteFiles([photoId]);
  }

  async function discardDraft(): Promise<void> {
    const { photoIds } = getDraft();
    await values.remove(definition);
    await deleteFiles(photoIds);
  }

  return { draft: storedDraft ?? createDraft(origin), updateDraft, addPhotos, removePhoto, discardDraft };
}

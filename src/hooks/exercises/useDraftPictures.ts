import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStores, useShowToast } from '../useAppStores';

interface DraftPictures {
  isPicking: boolean;
  /** Resolves to null when the user cancels, or after a toast when the picture is unusable. */
  pickPicture(): Promise<string | null>;
}

/** Picks pictures for a form. On unmount it deletes those that no saved exercise uses. */
export function useDraftPictures(): DraftPictures {
  const { t } = useTranslation();
  const { catalogStore, services } = useAppStores();
  const showToast = useShowToast();
  const [pickedFileNames] = useState(() => new Set<string>());
  const [isPicking, setIsPicking] = useState(false);

  useEffect(
    () => () => void catalogStore.getState().deleteUnusedPictures([...pickedFileNames]),
    [catalogStore, pickedFileNames],
  );

  async function pickPicture(): Promise<string | null> {
    setIsPicking(true);
    try {
      const fileName = await services.pictures.pickPicture();
      if (fileName !== null) pickedFileNames.add(fileName);
      return fileName;
    } catch {
      showToast({ message: t('exercises.form.pictureFailed'), tone: 'error' });
      return null;
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, pickPicture };
}

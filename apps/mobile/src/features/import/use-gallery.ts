import { useEffect, useState } from "react";

import { galleryPicker } from "../../device/gallery-picker";
import type { GalleryEntry, MediaUrl } from "../../device/types";
import { showError } from "../../kit";

/** The gallery's entries as their pages arrive. */
export function useGalleryEntries() {
  const [listing, setListing] = useState({ entries: [] as GalleryEntry[], complete: false });
  useEffect(() => {
    let mounted = true;
    async function list() {
      for await (const page of galleryPicker.list()) {
        if (!mounted) return;
        setListing(({ entries }) => ({ entries: [...entries, ...page], complete: false }));
      }
    }
    void list()
      .catch(showError)
      .then(() => setListing(({ entries }) => ({ entries, complete: true })));
    return () => {
      mounted = false;
    };
  }, []);
  return listing;
}

export function useGalleryThumbnail(entry: GalleryEntry): string | undefined {
  const [shown, setShown] = useState<{ entry: GalleryEntry; url: MediaUrl | null }>();
  useEffect(() => {
    // A picture that will not load keeps its plain tile, and can still be imported.
    const gone = new AbortController();
    const loading = galleryPicker.thumbnail(entry, gone.signal).catch(() => null);
    void loading.then((url) => !gone.signal.aborted && setShown({ entry, url }));
    return () => {
      gone.abort();
      void loading.then((url) => url?.release());
    };
  }, [entry]);
  return shown?.entry === entry ? shown.url?.uri : undefined;
}

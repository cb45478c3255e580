import { useQuery } from '@tanstack/react-query';
import { buildPhotoPath } from '../domain/photoPath';
import { useAppState, useDependencies } from '../providers/RuntimeProvider';
import { listJobPhotos } from '../storage/photos';
import type { JobPhoto } from '../storage/schema';
import { useDatabaseQuery, type Query } from './useDatabaseQuery';

export function useJobPhotos(jobId: string): Query<JobPhoto[]> {
  return useDatabaseQuery(['photos', 'list', jobId], (db) => listJobPhotos(db, jobId));
}

/** The data is null if the file is missing. */
export function usePhotoUri(photo: JobPhoto): Query<string | null> {
  const { photoStore } = useDependencies();
  const path = useAppState((state) =>
    buildPhotoPath(state.settings.photoDirectory, photo.filePath),
  );
  // The content of a path never changes, so writes need not invalidate it.
  return useQuery({
    queryKey: ['photos', 'uri', path],
    queryFn: () => photoStore.getPhotoUri(path),
    staleTime: 'static',
  });
}

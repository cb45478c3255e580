import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useRuntime } from '../../providers/RuntimeProvider';
import { findSignature } from '../../storage/signatures';

/** Returns a function that resolves true if the job is unsigned or the user agrees to clear the signature. */
export function useSignatureGuard(jobId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const { database } = useRuntime().context;
  const { askConfirmation } = useOverlays();

  return async () => {
    const signature = await database.runQuery((db) => findSignature(db, jobId));
    if (!signature) return true;
    return askConfirmation({
      title: t('signedChange.title'),
      message: t('signedChange.message', { name: signature.signerName }),
      confirmLabel: t('signedChange.confirm'),
      isDestructive: true,
    });
  };
}

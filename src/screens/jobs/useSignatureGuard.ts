import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useDatabaseReader } from '../../hooks/useDatabaseQuery';
import { findSignature } from '../../storage/signatures';

/** Returns a function that resolves true if the job is unsigned or the user agrees to clear the signature. */
export function useSignatureGuard(jobId: string): () => Promise<boolean> {
  const { t } = useTranslation();
  const readSignature = useDatabaseReader(findSignature);
  const { askConfirmation } = useOverlays();

  return async () => {
    const signature = await readSignature(jobId);
    if (!signature) return true;
    return askConfirmation({
      title: t('signedChange.title'),
      message: t('signedChange.message', { name: signature.signerName }),
      confirmLabel: t('signedChange.confirm'),
      isDestructive: true,
    });
  };
}

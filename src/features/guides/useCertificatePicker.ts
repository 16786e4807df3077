import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services';

import { uploadCertificate } from './api';

const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];
const MAX_SIZE_BYTES = API_LIMITS.maxCertificateBytes;

interface Certificate {
  id: string;
  name: string;
}

interface CertificatePicker {
  certificate: Certificate | undefined;
  isUploading: boolean;
  error: string | undefined;
  setError: (message: string) => void;
  pickCertificate: () => Promise<void>;
}

/** Picks a certificate and uploads it at once, so that a refusal shows beside the field. */
export function useCertificatePicker(previous: Schemas['Media'] | undefined): CertificatePicker {
  const { files } = useServices();
  const [certificate, setCertificate] = useState(
    previous && { id: previous.id, name: 'The one you sent before' },
  );
  const [isUploading, setIsUploading] = useState(false);
  const [error, setError] = useState<string>();

  async function pickCertificate(): Promise<void> {
    try {
      const file = await files.pickDocument(MIME_TYPES);
      if (!file) return;
      if (file.size > MAX_SIZE_BYTES) {
        setError(`Choose a file of at most ${MAX_SIZE_BYTES / 2 ** 20} MB.`);
        return;
      }
      setError(undefined);
      setIsUploading(true);
      setCertificate({ id: (await uploadCertificate(files, file)).id, name: file.name });
    } catch (uploadError) {
      setError(getErrorMessage(uploadError));
    } finally {
      setIsUploading(false);
    }
  }

  return { certificate, isUploading, error, setError, pickCertificate };
}

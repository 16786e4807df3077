import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApiConnection } from '@/api/connection';
import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/query';
import { Card, IconTile, ListGroup, ListRow, Notice } from '@/components/ui';
import { MediaImage, PhotoViewer } from '@/features/media';
import { useServices } from '@/services';

/** Shows an image in place, and opens a PDF in the phone's viewer. */
export function CertificatePreview({
  certificate,
}: {
  certificate: Schemas['Media'] | undefined;
}): ReactElement {
  const { files } = useServices();
  const { baseUrl, token } = useApiConnection();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (!certificate || token === null) {
    return <Notice tone="warning" message="The certificate is no longer available." />;
  }
  if (certificate.contentType === 'application/pdf') {
    const file = {
      url: baseUrl + certificate.url,
      token,
      name: 'certificate.pdf',
      mimeType: certificate.contentType,
    };
    return (
      <ListGroup>
        <ListRow
          title="Open certificate"
          subtitle="PDF document"
          leading={<IconTile icon="document-text-outline" tone="accent" />}
          hasChevron
          onPress={() => void files.openRemoteFile(file).catch(showErrorToast)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <Card
        isPadded={false}
        label="Enlarge certificate"
        onPress={() => setIsViewerOpen(true)}
        style={styles.card}
      >
        <MediaImage url={certificate.url} contentFit="contain" style={styles.image} />
      </Card>
      {isViewerOpen && (
        <PhotoViewer urls={[certificate.url]} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  image: { width: '100%', aspectRatio: 1.41 },
});

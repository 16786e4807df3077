export { refreshGuides, useGuide, useGuidePins } from './api';
export { CertificatePreview } from './components/CertificatePreview';
export { ProfileDetails } from './components/ProfileDetails';

export { refreshGuides, useGuide, useGuidePins, useOwnGuideApplication } from './api';
export { CertificatePreview } from './components/CertificatePreview';
export { ProfileDetails } from './components/ProfileDetails';

export { catalogCenterQuery } from './api';
export { SummitPickerField } from './components/SummitPickerField';
export { SummitRow } from './components/SummitRow';
export { useLoadedSummits } from './useLoadedSummits';
export type { Summit, SummitFilter } from './types';
export { useSummit, useSummitSearch, useViewportSummits } from './useSummits';

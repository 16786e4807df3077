export { PlacePickerSheet } from './components/PlacePickerSheet';
export { useLastKnownPosition, useRequestPosition } from './usePosition';

export type * from './datePicker';
export type * from './files';
export type * from './location';
export type * from './notifications';
export type * from './photos';
export type * from './push';
export type * from './secureStorage';
export type * from './sharing';
export { ServicesProvider, useServices, type Services } from './ServicesProvider';

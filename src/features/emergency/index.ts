export { EmergencyCardRow } from './components/EmergencyCardRow';
export { EmergencyReply } from './components/EmergencyReply';

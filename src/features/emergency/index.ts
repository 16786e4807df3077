export { EmergencyCardRow } from './components/EmergencyCardRow';

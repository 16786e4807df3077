export {
  getTeamGearQuery,
  hasPartners,
  sendRequiredGearReminders,
  TEAM_GEAR_QUERY_KEY,
} from './api';
export { applyTeamWrites } from './applyTeamWrites';
export { CarrierSheet, type MemberLoad } from './components/CarrierSheet';
export { GuestEntrySheet } from './components/GuestEntrySheet';
export { MemberLoadRow } from './components/MemberLoadRow';
export { TeamEntryRow } from './components/TeamEntryRow';
export { TeamGearAge } from './components/TeamGearAge';
export {
  computeLoad,
  selectPartnerGear,
  type Carrier,
  type Load,
  type TeamEntry,
  type TeamGear,
  type TeamMember,
} from './team';
export { teamGearWrites, updateGuestEntryWrite } from './writes';

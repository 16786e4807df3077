export { getTeamGearQuery, hasPartners, TEAM_GEAR_QUERY_KEY } from './api';
export { MemberLoadRow } from './components/MemberLoadRow';
export { TeamEntryRow } from './components/TeamEntryRow';
export { TeamGearAge } from './components/TeamGearAge';
export {
  computeLoad,
  selectPartnerGear,
  type Load,
  type TeamEntry,
  type TeamGear,
  type TeamMember,
} from './team';

export { DebriefGroup } from './components/DebriefGroup';

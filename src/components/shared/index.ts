export * from './AvatarStack';
export * from './GradeBadge';
export { MiniMap } from './MiniMap';
export * from './SummitArtwork';
export * from './UserAvatar';
export * from './RouteRow';
export * from './ProfileScrollView';

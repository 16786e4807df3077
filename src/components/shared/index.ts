export * from './AvatarStack';
export * from './GradeBadge';
export * from './SummitArtwork';
export * from './UserAvatar';
export * from './RouteRow';
export * from './ProfileScrollView';

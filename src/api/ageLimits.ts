// The server embeds the same file.
export { default as AGE_LIMITS } from '../../server/internal/gear/age_limits.json';

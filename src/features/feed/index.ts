export { PostGrid } from './components/PostGrid';

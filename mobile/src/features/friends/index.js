export { CodeCard } from './components/CodeCard';

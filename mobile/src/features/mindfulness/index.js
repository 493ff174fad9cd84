export { BreathingShortcut } from './components/BreathingShortcut';
export { removeAllDownloads } from './services/downloads';

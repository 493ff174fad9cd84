export { ProSettings } from './components/ProSettings';
export { UpgradeOffer } from './components/UpgradeOffer';
export { useIsPro } from './hooks/useIsPro';

import { Notice } from '@/shared/components';

export function Disclaimer() {
  return (
    <Notice text="Informational only, not medical advice. Ask a health professional what suits you before changing how you exercise or eat." />
  );
}

import { Icon, Ring } from '@/shared/components';

export function BrandMark() {
  return (
    <Ring share={0.78} size={68} thickness={8}>
      <Icon name="Check" size={26} strokeWidth={3.2} />
    </Ring>
  );
}

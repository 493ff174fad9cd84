import { UpgradeOffer } from '@/features/pro';

export function ChatUpgrade() {
  return (
    <UpgradeOffer
      title="Chat is part of Pro"
      detail="Ask about workouts, meals, habits and mindfulness, or hear how your week is going."
    />
  );
}

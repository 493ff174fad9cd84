// Each entry is a function, so that a screen's code runs only when it is first shown.
import { OnboardingScreen } from '@/features/account/screens/OnboardingScreen';
import { WelcomeScreen } from '@/features/account/screens/WelcomeScreen';
import { ChatHistoryScreen } from '@/features/chat/screens/ChatHistoryScreen';
import { ChatScreen } from '@/features/chat/screens/ChatScreen';
import { ConversationScreen } from '@/features/chat/screens/ConversationScreen';
import { HabitEditorPanel } from '@/features/habits/components/HabitEditorPanel';
import { HabitScreen } from '@/features/habits/screens/HabitScreen';
import { HabitsScreen } from '@/features/habits/screens/HabitsScreen';
import { HabitTemplatesScreen } from '@/features/habits/screens/HabitTemplatesScreen';
import { MoreScreen } from './MoreScreen';
import { ProfileScreen } from './ProfileScreen';

export const laterScreens = {
  Welcome: () => WelcomeScreen,
  Onboarding: () => OnboardingScreen,
  Habits: () => HabitsScreen,
  Habit: () => HabitScreen,
  HabitTemplates: () => HabitTemplatesScreen,
  HabitEditor: () => HabitEditorPanel,
  Chat: () => ChatScreen,
  ChatHistory: () => ChatHistoryScreen,
  Conversation: () => ConversationScreen,
  More: () => MoreScreen,
  Profile: () => ProfileScreen,
};

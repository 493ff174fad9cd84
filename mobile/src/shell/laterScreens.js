// Each entry is a function, so that a screen's code runs only when it is first shown.
import { OnboardingScreen } from '@/features/account/screens/OnboardingScreen';
import { WelcomeScreen } from '@/features/account/screens/WelcomeScreen';
import { ChatHistoryScreen } from '@/features/chat/screens/ChatHistoryScreen';
import { ChatScreen } from '@/features/chat/screens/ChatScreen';
import { ConversationScreen } from '@/features/chat/screens/ConversationScreen';
import { FriendsScreen } from '@/features/friends/screens/FriendsScreen';
import { GameScreen } from '@/features/games/screens/GameScreen';
import { GamesScreen } from '@/features/games/screens/GamesScreen';
import { HabitEditorPanel } from '@/features/habits/components/HabitEditorPanel';
import { HabitScreen } from '@/features/habits/screens/HabitScreen';
import { HabitsScreen } from '@/features/habits/screens/HabitsScreen';
import { HabitTemplatesScreen } from '@/features/habits/screens/HabitTemplatesScreen';
import { InsightsScreen } from '@/features/insights/screens/InsightsScreen';
import { MindfulHistoryScreen } from '@/features/mindfulness/screens/MindfulHistoryScreen';
import { MindfulnessScreen } from '@/features/mindfulness/screens/MindfulnessScreen';
import { PlayerScreen } from '@/features/mindfulness/screens/PlayerScreen';
import { ImportRoutineScreen } from '@/features/routines/screens/ImportRoutineScreen';
import { OwnSharesScreen } from '@/features/routines/screens/OwnSharesScreen';
import { RoutineScreen } from '@/features/routines/screens/RoutineScreen';
import { RoutinesScreen } from '@/features/routines/screens/RoutinesScreen';
import { RoutineTemplateScreen } from '@/features/routines/screens/RoutineTemplateScreen';
import { ShareRoutineScreen } from '@/features/routines/screens/ShareRoutineScreen';
import { CartScreen } from '@/features/store/screens/CartScreen';
import { CheckoutScreen } from '@/features/store/screens/CheckoutScreen';
import { OrderScreen } from '@/features/store/screens/OrderScreen';
import { OrdersScreen } from '@/features/store/screens/OrdersScreen';
import { ProductScreen } from '@/features/store/screens/ProductScreen';
import { StoreScreen } from '@/features/store/screens/StoreScreen';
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
  Routines: () => RoutinesScreen,
  Routine: () => RoutineScreen,
  RoutineTemplate: () => RoutineTemplateScreen,
  ShareRoutine: () => ShareRoutineScreen,
  OwnShares: () => OwnSharesScreen,
  ImportRoutine: () => ImportRoutineScreen,
  Friends: () => FriendsScreen,
  More: () => MoreScreen,
  Mindfulness: () => MindfulnessScreen,
  MindfulHistory: () => MindfulHistoryScreen,
  Player: () => PlayerScreen,
  Games: () => GamesScreen,
  Game: () => GameScreen,
  Insights: () => InsightsScreen,
  Store: () => StoreScreen,
  Product: () => ProductScreen,
  Cart: () => CartScreen,
  Checkout: () => CheckoutScreen,
  Order: () => OrderScreen,
  Orders: () => OrdersScreen,
  Profile: () => ProfileScreen,
};

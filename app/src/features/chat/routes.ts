import type { Screens } from '../../navigation/routes';
import { ChatScreen } from './chat-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Chat: { matchId: string };
  }
}

export const chatScreens: Screens = { Chat: { component: ChatScreen } };

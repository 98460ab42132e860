import type { Tool } from '../types/history';

export const TOOLS = {
  pattern: {
    name: 'Find My Pattern',
    caption: 'A few short questions',
    icon: 'compass',
    startScreen: 'PatternFinder',
    recordScreen: 'PatternFinder',
  },
  chat: {
    name: 'Open Chat',
    caption: 'Ask about oils or TCM',
    icon: 'chat',
    startScreen: 'Chat',
    recordScreen: 'Chat',
  },
  pain: {
    name: 'Pain Guide',
    caption: 'Show where it hurts',
    icon: 'bolt',
    startScreen: 'PainGuide',
    recordScreen: 'PainResult',
  },
  assessment: {
    name: 'Body Type Assessment',
    caption: 'Your constitution',
    icon: 'person',
    startScreen: 'Assessment',
    recordScreen: 'AssessmentResult',
  },
} as const satisfies Record<Tool, object>;

import {
  extractStatedProfile,
  type StatedProfile,
} from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { Message } from '../../types/history';

export function getStatedProfile(messages: Message[]): StatedProfile {
  const userTexts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  return extractStatedProfile(userTexts.join('.\n'));
}

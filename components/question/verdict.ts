import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface Verdict {
  word: string;
  icon: IconName;
  tone: Tone;
}

export function verdictOf(chosenIndex: number | null, correct: boolean): Verdict {
  if (chosenIndex === null)
    return { word: 'Unanswered', icon: 'remove-circle-outline', tone: 'neutral' };
  return correct
    ? { word: 'Correct', icon: 'checkmark-circle', tone: 'right' }
    : { word: 'Wrong', icon: 'close-circle', tone: 'wrong' };
}

import { dateText } from '@/study/wording';

export { AnswerScreen } from './session/AnswerScreen';
export { ExamScreen } from './exam/ExamScreen';
export { ResultScreen } from './exam/ResultScreen';
export { SessionScreen } from './session/SessionScreen';
export { SummaryScreen } from './session/SummaryScreen';
export { SettingsScreen } from './settings/SettingsScreen';
export { ExamsScreen } from './tabs/ExamsScreen';
export { PracticeScreen } from './tabs/PracticeScreen';
export { ProgressScreen } from './tabs/ProgressScreen';

// The first date formatted runs all of date-fns' formatter. Better now than on a tap.
dateText('2000-01-01');

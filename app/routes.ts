import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Summary } from '@/stores/summary';
import type { Exam } from '@/study/exam';
import type { MarkedAnswer } from '@/study/examResult';

export type TabRoutes = Record<'Today' | 'Practice' | 'Exams' | 'Progress', undefined>;

export type StackRoutes = {
  Tabs: undefined;
  Settings: undefined;
  Session: undefined;
  Summary: Summary;
  Exam: undefined;
  Result: Exam;
  Answer: { answers: MarkedAnswer[]; position: number };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}

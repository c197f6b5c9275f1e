import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { LeadCard } from '@/components/ui/LeadCard';
import { PickerRow } from '@/components/ui/PickerRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { catalog } from '@/services/catalog';
import { startExam } from '@/stores/exam';
import { EXAM_LENGTHS, examSize } from '@/study/exam';
import { type Topic, TOPICS } from '@/study/question';
import { counted, TOPIC_NAMES } from '@/study/wording';

type Scope = Topic | 'all' | 'several';

const LENGTHS = EXAM_LENGTHS.map((length) => ({
  label: counted(length, 'question'),
  value: length,
}));
const SCOPES: { label: string; value: Scope }[] = [
  { label: 'All four topics', value: 'all' },
  ...TOPICS.map((topic) => ({ label: TOPIC_NAMES[topic], value: topic })),
  { label: 'Choose several', value: 'several' },
];

export function ExamSetupForm(): ReactElement {
  const navigation = useNavigation();
  const [length, setLength] = useState<number>(EXAM_LENGTHS[0]);
  const [scope, setScope] = useState<Scope>('all');
  const [leftOut, setLeftOut] = useState<Topic[]>([]);

  const topics = TOPICS.filter((topic) =>
    scope === 'several' ? !leftOut.includes(topic) : scope === 'all' || scope === topic,
  );
  const { questionCount, timeLimitSec } = examSize({ length, topics }, catalog);
  const capNote =
    questionCount < length
      ? ` That is every question in ${topics.length > 1 ? 'these topics' : 'this topic'}.`
      : '';
  const start = (): void => {
    startExam({ length, topics });
    navigation.navigate('Exam');
  };
  return (
    <>
      <Group caption="Set up">
        <PickerRow label="Length" items={LENGTHS} value={length} onChange={setLength} />
        <PickerRow label="Topics" items={SCOPES} value={scope} onChange={setScope} />
        {scope === 'several' &&
          TOPICS.map((topic) => (
            <ToggleRow
              key={topic}
              label={TOPIC_NAMES[topic]}
              isOn={topics.includes(topic)}
              onChange={(isOn) =>
                setLeftOut(isOn ? leftOut.filter((other) => other !== topic) : [...leftOut, topic])
              }
            />
          ))}
      </Group>
      <LeadCard
        label="Mock exam"
        figure={questionCount > 0 ? counted(questionCount, 'question') : 'No topic chosen'}
        note={
          questionCount > 0
            ? `Time limit: ${counted(timeLimitSec / 60, 'minute')}. The clock doesn’t pause, even if you leave.${capNote}`
            : 'Choose at least one topic to start.'
        }
      >
        <Button kind="bright" label="Start exam" disabled={questionCount === 0} onPress={start} />
      </LeadCard>
    </>
  );
}

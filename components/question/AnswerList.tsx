import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BadgeProps } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { questionById } from '@/services/bank';
import type { MarkedAnswer } from '@/study/examResult';
import { parseMarkdown, plainText } from '@/study/markdown';
import { SUBTOPIC_NAMES, TOPIC_NAMES } from '@/study/wording';

import { verdictOf } from './verdict';

const FLAGGED: BadgeProps = { text: 'Flagged', tone: 'flagged' };
const PREVIEW_LENGTH = 64;

function previewOf(stem: string): string {
  const opening = parseMarkdown(stem).find((block) => block.kind === 'paragraph');
  const text = plainText(opening?.spans ?? []);
  return text.length > PREVIEW_LENGTH
    ? `${text.slice(0, text.lastIndexOf(' ', PREVIEW_LENGTH))}…`
    : text;
}

/** Rows that each reopen a question with its explanation. */
export function AnswerList({ answers }: { answers: MarkedAnswer[] }): ReactElement[] {
  const navigation = useNavigation();
  return answers.map(({ questionId, chosenIndex, correct, flagged }, position) => {
    const question = questionById(questionId);
    const { word, icon, tone } = verdictOf(chosenIndex, correct);
    return (
      <Row
        key={questionId}
        testID={`answer-${questionId}`}
        icon={question ? icon : 'remove-circle-outline'}
        tone={question ? tone : 'neutral'}
        title={`${position + 1}. ${question ? SUBTOPIC_NAMES[question.subtopic] : 'Removed question'}`}
        subtitle={question ? TOPIC_NAMES[question.topic] : 'No longer in the bank'}
        badges={[...(question ? [{ text: word, tone }] : []), ...(flagged ? [FLAGGED] : [])]}
        onPress={() => navigation.navigate('Answer', { answers, position })}
        detail={question && previewOf(question.stem)}
      />
    );
  });
}

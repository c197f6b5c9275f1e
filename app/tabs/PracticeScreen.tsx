import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { LeadCard } from '@/components/ui/LeadCard';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { progressState } from '@/stores/progress';
import { catalog } from '@/services/catalog';
import { startPractice } from '@/stores/starters';
import { isSeen } from '@/study/card';
import { cardsWhere } from '@/study/deck';
import { accuracy, tallyOf } from '@/study/mastery';
import { topicSession, weakSpotSession } from '@/study/practice';
import { type Topic, TOPICS } from '@/study/question';
import { TOPIC_NAMES } from '@/study/wording';

const TOPIC_ICONS: Record<Topic, IconName> = {
  fundamentals: 'leaf-outline',
  practical: 'construct-outline',
  pitfalls: 'bug-outline',
  advanced: 'telescope-outline',
};

export function PracticeScreen(): ReactElement {
  const navigation = useNavigation();
  const { deck } = useWhileFocused(progressState);
  const hasSeenAny = deck.some(isSeen);
  const practise = (...session: Parameters<typeof startPractice>): void => {
    if (startPractice(...session)) navigation.navigate('Session');
  };
  return (
    <Screen>
      <PageHeader eyebrow="Ten questions at a time" title="Practice" />
      <LeadCard
        label="Across all topics"
        figure="Weakest first"
        note={
          hasSeenAny
            ? 'The questions you are most likely to have forgotten.'
            : 'Nothing to offer yet: this draws on questions you have already answered. Start with a topic below.'
        }
      >
        <Button
          kind="bright"
          label="Weak spots"
          disabled={!hasSeenAny}
          onPress={() => practise('Weak spots', (cards, now) => weakSpotSession(cards, now.ms))}
        />
      </LeadCard>
      <SectionTitle>Topics</SectionTitle>
      {TOPICS.map((topic) => {
        const inTopic = cardsWhere(deck, catalog, (entry) => entry.topic === topic);
        const percentRight = accuracy(tallyOf(inTopic));
        return (
          <Row
            key={topic}
            testID={`topic-${topic}`}
            icon={TOPIC_ICONS[topic]}
            title={TOPIC_NAMES[topic]}
            subtitle={`${inTopic.filter(isSeen).length} of ${inTopic.length} seen`}
            badges={[
              percentRight === null
                ? { text: 'New', tone: 'neutral' }
                : { text: `${percentRight}% right`, tone: 'main' },
            ]}
            onPress={() =>
              practise(TOPIC_NAMES[topic], (cards, now) => topicSession(cards, catalog, topic, now))
            }
          />
        );
      })}
    </Screen>
  );
}

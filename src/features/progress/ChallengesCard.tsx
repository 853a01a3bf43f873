import type { ReactNode } from 'react';

import type { Challenge } from '@/core/challenges';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { Cell, Column, Row } from '@/design/Layout';
import { BarMeter } from '@/design/Meters';
import { Caption, Text } from '@/design/Text';
import { formatPercent, joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useAppState, useFormatter } from '@/store/hooks';

const challengeText = text.progress.challenges;

function ChallengeRow({ challenge }: { challenge: Challenge }): ReactNode {
  const { formatDate } = useFormatter();
  const { period, progress, target, completed, runningRate, resetsOn } = challenge;
  const count = target === 0 ? challengeText.noDoses : text.progress.countOf(progress, target);
  const showsRate = period === 'weekly' && runningRate !== null;
  return (
    <Column accessible gap="sm">
      <Row wraps>
        <Cell minWidth={150}>
          <Text variant="label">{challengeText.names[period]}</Text>
          <Caption>
            {joinDetails(
              showsRate && challengeText.soFar(formatPercent(runningRate)),
              period === 'daily'
                ? challengeText.resetsAtMidnight
                : challengeText.resetsOn(formatDate(resetsOn)),
            )}
          </Caption>
        </Cell>
        {completed ? (
          <Badge tone="success" icon="check" label={challengeText.done} />
        ) : (
          <Caption>{count}</Caption>
        )}
      </Row>
      <BarMeter
        fraction={target === 0 ? 0 : progress / target}
        color={completed ? 'success' : 'primary'}
      />
    </Column>
  );
}

export function ChallengesCard(): ReactNode {
  const challenges = useAppState((state) => state.progress.challenges);
  return (
    <Card title={challengeText.title}>
      <Column gap="lg">
        {challenges.map((challenge) => (
          <ChallengeRow key={challenge.period} challenge={challenge} />
        ))}
      </Column>
    </Card>
  );
}

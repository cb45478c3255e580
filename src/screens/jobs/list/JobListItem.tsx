import { memo, useRef, useState, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/controls/Touchable';
import { useGuardedAction } from '../../../components/controls/useGuardedAction';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDependencies } from '../../../providers/RuntimeProvider';
import type { JobSummary } from '../../../storage/jobList';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { getColor } from '../../../theme/theme';
import { useNextStep, type JobStep } from '../useNextStep';
import { JobCard } from './JobCard';

const StepButton = styled(Touchable)`
  min-width: 104px;
  align-items: center;
  margin-left: ${SPACING.sm}px;
  padding: ${SPACING.md}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColor('primary')};
`;

function SwipeableJobCard({
  job,
  step,
  onOpen,
}: {
  job: JobSummary;
  step: JobStep;
  onOpen: () => void;
}): ReactElement {
  const { haptics } = useDependencies();
  const { runAction } = useGuardedAction();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  function runStep(): void {
    swipeableRef.current?.close();
    runAction(step.onPress);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => haptics.playSelection()}
      onSwipeableWillClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <StepButton aria-hidden={!isRevealed} disabled={!isRevealed} onPress={runStep}>
          <Icon name={step.icon} size={28} color="onPrimary" />
          <Text variant="labelStrong" color="onPrimary">
            {step.label}
          </Text>
        </StepButton>
      )}
    >
      <JobCard
        job={job}
        onPress={() => !isRevealed && onOpen()}
        accessibilityActions={[{ name: 'nextStep', label: step.label }]}
        onAccessibilityAction={runStep}
      />
    </Swipeable>
  );
}

/** A job's card. Swiping that of an open job reveals Start or Complete. */
export const JobListItem = memo(function JobListItem({ job }: { job: JobSummary }): ReactElement {
  const navigation = useAppNavigation();
  const step = useNextStep(job);
  const openJob = (): void => navigation.navigate('JobDetail', { jobId: job.id });

  // The key resets the swipe when the list recycles this row for another job.
  return step ? (
    <SwipeableJobCard key={job.id} job={job} step={step} onOpen={openJob} />
  ) : (
    <JobCard job={job} onPress={openJob} />
  );
});

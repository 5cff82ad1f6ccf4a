import { router } from 'expo-router';

import { GoalCard } from '@/components/GoalCard';
import { LetterSuggestionBanner } from '@/components/LetterSuggestionBanner';
import { useAppState } from '@/store/AppProvider';
import { selectNearestGoal } from '@/store/selectors';

export function SeaServiceRows() {
  const nearest = useAppState(selectNearestGoal);
  return (
    <>
      {nearest && (
        <GoalCard
          title={nearest.goal.name}
          progress={nearest.progress}
          onPress={() => router.navigate('/discharge')}
        />
      )}
      <LetterSuggestionBanner />
    </>
  );
}

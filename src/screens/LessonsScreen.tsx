import { LessonGenerator } from '../components/lessons/LessonGenerator';
import { useDraft } from '../hooks/useDrafts';
import type { RootScreenProps } from '../navigation/types';

export function LessonsScreen({ route }: RootScreenProps<'Lessons'>) {
  const { draftId, ...scope } = route.params;
  return <LessonGenerator draft={useDraft(draftId)} scope={scope} />;
}

import { DraftEditor } from '../components/draftEditor/DraftEditor';
import { useDraft } from '../hooks/useDrafts';
import type { RootScreenProps } from '../navigation/types';

export function DraftScreen({ route }: RootScreenProps<'Draft'>) {
  const { draftId, shouldUpload = false, ...scope } = route.params;
  const draft = useDraft(draftId);
  return (
    draft && <DraftEditor key={draftId} draft={draft} scope={scope} shouldUpload={shouldUpload} />
  );
}

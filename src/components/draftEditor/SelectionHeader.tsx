import { useTranslation } from 'react-i18next';
import type { CalendarDraft } from '../../domain/calendar/draft';
import { AppButton } from '../common/AppButton';
import { AppIconButton } from '../common/AppIconButton';
import { HeaderBar, HeaderTitle } from '../common/HeaderBar';

export interface SelectionProps {
  draft: CalendarDraft;
  selectedIds: string[];
  /** Null ends the selection mode. */
  onChange: (selectedIds: string[] | null) => void;
}

export function SelectionHeader({ draft, selectedIds, onChange }: SelectionProps) {
  const { t } = useTranslation();
  const areAllSelected = selectedIds.length === draft.events.length;
  return (
    <HeaderBar>
      <AppIconButton
        icon="close"
        color="onHeader"
        accessibilityLabel={t('events.selection.end')}
        onPress={() => onChange(null)}
      />
      <HeaderTitle>{t('events.selection.count', { total: selectedIds.length })}</HeaderTitle>
      <AppButton
        color="onHeader"
        label={t(areAllSelected ? 'events.selection.none' : 'events.selection.all')}
        onPress={() => onChange(areAllSelected ? [] : draft.events.map(({ id }) => id))}
      />
    </HeaderBar>
  );
}

import { useTranslation } from 'react-i18next';
import { getNameError } from '../../domain/name';
import { Notice } from '../common/Notice';

interface InvalidNamesNoticeProps {
  events: { name: string }[];
  onFixAll: (invalidCount: number) => void;
}

/** Renders nothing if every name is valid. */
export function InvalidNamesNotice({ events, onFixAll }: InvalidNamesNoticeProps) {
  const { t } = useTranslation();
  const count = events.filter(({ name }) => getNameError(name) !== null).length;
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      message={t('events.names.invalid', { count })}
      actions={[
        { label: t('events.names.fixAll'), icon: 'auto-fix', onPress: () => onFixAll(count) },
      ]}
    />
  );
}

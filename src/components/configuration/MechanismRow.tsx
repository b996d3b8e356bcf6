import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, SheetRows } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { useConfigurationFormatters } from './useConfigurationFormatters';

interface MechanismRowProps {
  value: string;
  mechanisms: string[];
  onChange: (mechanism: string) => void;
}

export function MechanismRow({ value, mechanisms, onChange }: MechanismRowProps) {
  const { t } = useTranslation();
  const { formatMechanism } = useConfigurationFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        title={t('configuration.mechanism')}
        value={formatMechanism(value)}
        onPress={mechanisms.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <BottomSheet
          title={t('configuration.mechanism')}
          subtitle={t('configuration.mechanismHint')}
          secondaryAction={{ label: t('common.cancel'), onPress: closeSheet }}
          onDismiss={closeSheet}
        >
          <SheetRows>
            {mechanisms.map((mechanism) => (
              <RadioRow
                key={mechanism}
                title={formatMechanism(mechanism)}
                isSelected={mechanism === value}
                onPress={() => {
                  closeSheet();
                  onChange(mechanism);
                }}
              />
            ))}
          </SheetRows>
        </BottomSheet>
      )}
    </>
  );
}

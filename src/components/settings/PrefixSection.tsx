import { without } from 'es-toolkit/array/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getSsidError } from '../../domain/credentials';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { RowWithAction } from '../common/RowWithAction';
import { Section } from '../common/Section';
import { TextInputDialog } from '../common/TextInputDialog';

export function PrefixSection() {
  const { t } = useTranslation();
  const { showUndo } = useSnackbar();
  const { settings, updateSettings } = useStore(useRuntime().stores.settings);
  const [isAdding, setIsAdding] = useState(false);
  const isLastPrefix = settings.ssidPrefixes.length === 1;

  const addPrefix = (prefix: string) =>
    updateSettings((current) => ({
      ...current,
      ssidPrefixes: [...without(current.ssidPrefixes, prefix), prefix],
    }));

  const [removePrefix] = useAsyncAction(async (prefix: string) => {
    await updateSettings((current) => ({
      ...current,
      ssidPrefixes: without(current.ssidPrefixes, prefix),
    }));
    showUndo(t('settings.prefixes.removed', { prefix }), () => addPrefix(prefix));
  });

  function validatePrefix(prefix: string) {
    const error = getSsidError(prefix);
    if (error) return t(`fields.ssidErrors.${error}`);
    const isListed = settings.ssidPrefixes.some(
      (listed) => listed.toLowerCase() === prefix.toLowerCase(),
    );
    return isListed ? t('settings.prefixes.duplicate') : null;
  }

  return (
    <Section
      icon="radar"
      title={t('settings.prefixes.title')}
      action={{ label: t('settings.prefixes.add'), icon: 'plus', onPress: () => setIsAdding(true) }}
    >
      <RowCard>
        {settings.ssidPrefixes.map((prefix) => (
          <RowWithAction
            key={prefix}
            action={
              !isLastPrefix && (
                <AppIconButton
                  icon="close"
                  accessibilityLabel={t('settings.prefixes.remove', { prefix })}
                  onPress={() => removePrefix(prefix)}
                />
              )
            }
          >
            <ListRow title={prefix} />
          </RowWithAction>
        ))}
      </RowCard>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('settings.prefixes.hint')}
      </AppText>
      {isAdding && (
        <TextInputDialog
          title={t('settings.prefixes.dialogTitle')}
          label={t('settings.prefixes.label')}
          confirmLabel={t('settings.prefixes.add')}
          initialValue=""
          autoCapitalize="characters"
          validateValue={validatePrefix}
          onSubmit={addPrefix}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

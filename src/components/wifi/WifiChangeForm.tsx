import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSsidPrefixes } from '../../hooks/useSsidPrefixes';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import { PasswordInput, RememberPasswordSwitch, SsidInput } from '../fields/CredentialFields';
import type { WifiChange } from './useWifiChange';

export function WifiChangeForm({ change }: { change: WifiChange }) {
  const { form, ssid, security, setSecurity, canKeepPassword, submitForm } = change;
  const { t } = useTranslation();
  const { prefixes, matchesPrefix } = useSsidPrefixes();
  const isHiddenFromScan = ssid !== '' && !matchesPrefix(ssid);

  return (
    <FormProvider {...form}>
      <Card>
        <SsidInput
          hint={isHiddenFromScan ? t('wifi.prefixHint', { prefixes }) : null}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <SegmentedControl
          value={security}
          options={[
            { value: 'secured', label: t('wifi.secured') },
            { value: 'open', label: t('wifi.open') },
          ]}
          onChange={setSecurity}
        />
        {security === 'secured' && (
          <>
            <PasswordInput
              label={t('wifi.newPassword')}
              isRequired={!canKeepPassword}
              hint={t(canKeepPassword ? 'wifi.keepPasswordHint' : 'wifi.requiredPasswordHint')}
              onSubmitEditing={submitForm}
            />
            <RememberPasswordSwitch />
          </>
        )}
        <Notice tone="warning" message={t('wifi.linkWarning')} />
      </Card>
    </FormProvider>
  );
}
